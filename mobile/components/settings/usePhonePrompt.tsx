import { useState, type ReactNode } from 'react';

import { useMembership } from '@/lib/auth/hooks';
import { useIsOnline } from '@/lib/sync/hooks';

import { StoreFieldSheet } from './StoreFieldSheet';

type PhonePrompt = {
  /** Does nothing when the store has a phone number, or offline, where settings cannot be saved. */
  promptForPhone: () => void;
  phoneSheet: ReactNode;
};

/** For a control that opens a link: without the store's phone number, its customers cannot reach the shop. */
export function usePhonePrompt(): PhonePrompt {
  const { store } = useMembership();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  return {
    promptForPhone: () => setIsOpen(isOnline && store.phone === null),
    phoneSheet: isOpen && <StoreFieldSheet field="phone" onClose={() => setIsOpen(false)} />,
  };
}
