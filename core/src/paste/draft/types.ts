import type { Order } from '../../order/schemas';
import type { ParsedOrder } from '../order/types';
import type { ThreadMessage } from '../thread/types';
import type { SenderMatch } from './matchSender';

export type DraftStatus = 'clear' | 'needsReview' | 'change' | 'alreadySaved' | 'earlierDay' | 'notOrder';

export type DraftReviewReason =
  /** parsedOrder.issues is not empty. */
  | 'messageIssues'
  /** senderMatch has candidates. */
  | 'ambiguousSender'
  /** The message has neither a sender nor a phone number. */
  | 'missingSender'
  /** The customer has another order or draft with the same lines. */
  | 'possibleDuplicate'
  /** A later message in the thread cancels or changes this one. */
  | 'changedLater';

/** Plain JSON, so an unfinished review can be stored. messageKey is the id of the order to save. */
export type OrderDraft = ThreadMessage & {
  status: DraftStatus;
  reviewReasons: DraftReviewReason[];
  /** The result for `text`, which includes the sender's follow-up messages. */
  parsedOrder: ParsedOrder;
  senderMatch: SenderMatch;
  /** The saved orders that this message is, changes or may duplicate. */
  linkedOrderIds: string[];
  /** The messageKeys of the unsaved drafts that this message changes, is changed by or may duplicate. */
  linkedDraftKeys: string[];
};

export type ExistingOrder = Pick<
  Order,
  'id' | 'menuDayId' | 'saleId' | 'customerId' | 'status' | 'fulfilment' | 'address' | 'memo' | 'rawMessage'
> & { lines: ParsedOrder['lines'] };
