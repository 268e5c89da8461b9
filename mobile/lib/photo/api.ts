import type { AxiosInstance, AxiosProgressEvent } from 'axios';

import type { PickedFile } from '@/lib/services/types';

const UPLOAD_TIMEOUT_MS = 90_000;

export async function uploadPhoto(
  apiClient: AxiosInstance,
  path: string,
  file: PickedFile,
  onUploadProgress: (event: AxiosProgressEvent) => void,
): Promise<void> {
  await apiClient.putForm(path, { file: file.formValue }, { timeout: UPLOAD_TIMEOUT_MS, onUploadProgress });
}

export async function deletePhoto(apiClient: AxiosInstance, path: string): Promise<void> {
  await apiClient.delete(path);
}
