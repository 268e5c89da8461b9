import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { showErrorToast } from '@/lib/api/showErrorToast';
import { useApiClient } from '@/lib/api/useApiClient';
import type { PickedFile } from '@/lib/services/types';
import { useSyncEngine } from '@/lib/sync/contexts';

import { deletePhoto, uploadPhoto } from './api';

type PhotoChange = {
  /** null removes the photo. */
  setPhoto: (file: PickedFile | null) => void;
  /** From 0 to 1, or null while no request is running. */
  progress: number | null;
  error: Error | null;
  retryChange: () => void;
};

/** `path` is the route that takes the photo with PUT and removes it with DELETE. */
export function usePhotoChange(path: string): PhotoChange {
  const apiClient = useApiClient();
  const navigation = useNavigation();
  const { refreshTopics } = useSyncEngine();
  const [progress, setProgress] = useState(0);
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (file: PickedFile | null) =>
      file
        ? uploadPhoto(apiClient, path, file, (event) => setProgress(event.progress ?? 0))
        : deletePhoto(apiClient, path),
    onMutate: () => setProgress(0),
    onSuccess: () => refreshTopics(['dishes', 'store']),
    onError(failure) {
      // A user who left the screen during the upload does not see `error`.
      if (!navigation.isFocused()) showErrorToast(failure);
    },
  });

  return {
    setPhoto: mutate,
    progress: isPending ? progress : null,
    error,
    retryChange() {
      if (variables !== undefined) mutate(variables);
    },
  };
}
