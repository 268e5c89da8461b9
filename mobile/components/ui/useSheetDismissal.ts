import { useCallback, useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

import { useConfirmDiscard } from '@/lib/form/useConfirmDiscard';
import { registerOpenSheet, type RequestClose } from '@/lib/toast/openSheets';

type SheetDismissal = {
  /** Calls `onClose`, after a confirmation when `isDirty`. Its identity is stable. */
  requestClose: RequestClose;
  /** For the modal's `onDismiss`, which follows a swipe down and also an unmount. */
  handleDismiss: () => void;
  isClosing: () => boolean;
};

/** Handles the ways in which a user closes a Sheet, including Android's back key. */
export function useSheetDismissal(onClose: () => void, isDirty: boolean): SheetDismissal {
  const confirmDiscard = useConfirmDiscard();
  // Null after unmount: a late `onClose` would close whichever sheet the parent has opened since.
  const closeHandlerRef = useRef<RequestClose | null>(null);

  useEffect(() => {
    closeHandlerRef.current = async () => {
      if (isDirty && !(await confirmDiscard())) return false;
      onClose();
      return true;
    };
    return () => {
      closeHandlerRef.current = null;
    };
  });

  const requestClose = useCallback(async () => closeHandlerRef.current?.() ?? true, []);

  useEffect(() => registerOpenSheet(requestClose), [requestClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  function isClosing(): boolean {
    return closeHandlerRef.current === null;
  }

  function handleDismiss(): void {
    if (!isClosing()) onClose();
  }

  return { requestClose, handleDismiss, isClosing };
}
