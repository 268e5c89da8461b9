/** @jsxRuntime automatic */
import { formatPhone } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { Icon } from './Icon';

type CallButtonProps = { phone: string | null };

export function CallButton({ phone }: CallButtonProps): ReactNode {
  const { text } = usePage();
  if (!phone) return null;
  return (
    <a href={`tel:${phone}`} className="button button-secondary flex-wrap gap-y-0 px-2">
      <Icon name="phone" size={18} />
      {text.callShop} <span className="text-label font-normal text-text-muted">{formatPhone(phone)}</span>
    </a>
  );
}
