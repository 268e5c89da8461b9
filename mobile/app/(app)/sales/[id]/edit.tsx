export { EditSaleScreen as default } from '@/components/sales/EditSaleScreen';
