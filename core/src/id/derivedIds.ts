import { v5 as uuidV5 } from 'uuid';

const ID_NAMESPACE = '7c1f6d0e-53b4-4b8e-9a57-2f0c8e6d41a3';

/** Devices and the server derive the same id from the same parts without communicating. */
function deriveId(...parts: string[]): string {
  return uuidV5(parts.join('/'), ID_NAMESPACE);
}

export function deriveMenuDayId(storeId: string, date: string): string {
  return deriveId(storeId, date);
}

export function deriveCopiedItemId(targetMenuDayId: string, sourceItemId: string): string {
  return deriveId(targetMenuDayId, sourceItemId);
}

export function deriveDueOrderId(standingOrderId: string, date: string): string {
  return deriveId(standingOrderId, 'order', date);
}

export function deriveStandingItemId(menuDayId: string, dishKey: string): string {
  return deriveId(menuDayId, 'standing', dishKey);
}

export function deriveRefundId(correctionId: string): string {
  return deriveId(correctionId, 'refund');
}

/** attemptIndex is above 0 when a dish that has since been renamed or merged has the id of a lower index. */
export function deriveDishId(storeId: string, nameKey: string, attemptIndex: number): string {
  return deriveId(storeId, 'dish', String(attemptIndex), nameKey);
}

/** occurrenceIndex distinguishes the messages of one thread that have the same fingerprint. */
export function deriveMessageKey(menuId: string, fingerprint: string, occurrenceIndex: number): string {
  return deriveId(menuId, 'message', String(occurrenceIndex), fingerprint);
}

/** The id of another order from a message whose order is already saved. */
export function deriveRepeatKey(messageKey: string): string {
  return deriveId(messageKey, 'repeat');
}

/** The id of a customer that a pasted thread creates. menuId keeps a later same-name customer from reusing it. */
export function deriveSenderCustomerId(menuId: string, nameKey: string, phone: string): string {
  return deriveId(menuId, 'customer', phone, nameKey);
}

/** Returns 32 bits as hexadecimal: enough to detect a change of `text`, and too few to hold its content. */
export function deriveShortHash(text: string): string {
  return deriveId(text).slice(0, 8);
}
