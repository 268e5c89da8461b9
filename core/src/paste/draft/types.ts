import type { Order } from '../../order/schemas';
import type { ParsedOrder } from '../order/types';
import type { ThreadMessage } from '../thread/types';
import type { SenderMatch } from './matchSender';

/** A 'change' is any message, other than courtesy, from a sender who already has an order. */
export type DraftStatus = 'order' | 'change' | 'alreadySaved' | 'earlierDay' | 'notOrder';

/** messageKey is the id of the order to save. */
export type OrderDraft = ThreadMessage & {
  status: DraftStatus;
  /** The result for `text`, which includes the sender's follow-up messages. */
  parsedOrder: ParsedOrder;
  /** The business date that the message asks for, when that is not the menu's. */
  requestedDate: string | null;
  senderMatch: SenderMatch;
  /** The saved orders that this message is part of, changes or may duplicate, oldest first. */
  linkedOrderIds: string[];
  /** The messageKeys of the unsaved drafts that this message changes, is changed by or may duplicate. */
  linkedDraftKeys: string[];
};

export type ExistingOrder = Pick<
  Order,
  | 'id'
  | 'menuDayId'
  | 'saleId'
  | 'businessDate'
  | 'createdAt'
  | 'customerId'
  | 'source'
  | 'status'
  | 'fulfilment'
  | 'rawMessage'
> & { lines: ParsedOrder['lines'] };
