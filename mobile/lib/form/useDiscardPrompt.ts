import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

type DiscardPrompt = {
  /** Lets the next navigation pass. Call it between a successful save and `router.back` or `router.replace`. */
  skipPrompt: () => void;
};

/** While `isDirty`, asks before the back button, the back gesture or Android's back key removes the screen. */
export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const shouldSkipRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldSkip = shouldSkipRef.current;
    shouldSkipRef.current = false;
    if (shouldSkip || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function skipPrompt(): void {
    shouldSkipRef.current = true;
  }

  return { skipPrompt };
}
