import type { LinkAddress } from '../modules/links/linkService';

/** `nonce` distinguishes a deliberate further order from a repeated submission; see toLinkSubmission. */
export function buildOrderPath({ token, menuId }: LinkAddress, nonce?: string): string {
  const query = new URLSearchParams({ ...(menuId && { menu: menuId }), ...(nonce && { nonce }) });
  return query.size === 0 ? `/order/${token}` : `/order/${token}?${query}`;
}
