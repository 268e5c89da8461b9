/** What a confirmation page gives the script to keep in the customer's browser. */
export type RememberedOrder = {
  storeId: string;
  path: string;
  label: string;
  businessDate: string;
  itemNames: string[];
  isCancelled: boolean;
};
