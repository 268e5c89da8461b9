import type { ImportAnswer, ImportLayout, ImportOptions, ImportResult } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/lib/api/errors';
import { useApiClient } from '@/lib/api/useApiClient';
import { useRefetchCustomerData } from '@/lib/customer/ownerHooks';
import { generateId } from '@/lib/id/generateIds';
import type { PickedFile } from '@/lib/services/types';

import { uploadCustomerFile, type CustomerUpload } from './api';

type ColumnAssignment = NonNullable<ImportOptions['columns']>[number];

export type CustomerImport = {
  upload: CustomerUpload | undefined;
  /** The saved result or the latest preview. */
  result: ImportResult | undefined;
  /** Also set for a file that was rejected because of its columns. */
  layout: ImportLayout | undefined;
  error: Error | null;
  isPreviewing: boolean;
  isSaving: boolean;
  isSaved: boolean;
  /** False while `result` is not the preview of the current options. */
  canSave: boolean;
  selectFile: (file: PickedFile) => void;
  setHasHeader: (hasHeader: boolean) => void;
  assignColumn: (assignment: ColumnAssignment) => void;
  answerQuestions: (answers: ImportAnswer[]) => void;
  saveImport: () => void;
};

/** Each change of the options requests a new preview. */
export function useCustomerImport(): CustomerImport {
  const apiClient = useApiClient();
  const [lastResponse, setLastResponse] = useState<{ result?: ImportResult; layout?: ImportLayout }>({});
  const save = useMutation({
    mutationFn: (upload: CustomerUpload) => uploadCustomerFile(apiClient, upload, { dryRun: false }),
    onSuccess: useRefetchCustomerData(),
  });
  const preview = useMutation({
    mutationFn: (upload: CustomerUpload) => uploadCustomerFile(apiClient, upload, { dryRun: true }),
    // Mutations of one scope run in sequence, which keeps them within the server's limit on simultaneous uploads.
    scope: { id: 'customerImportPreview' },
  });
  const upload = preview.variables;
  const { hasHeader, columns = [], answers = [] } = upload?.options ?? {};

  function requestPreview(options: ImportOptions, file = upload?.file): void {
    if (!file || save.isPending) return;
    save.reset();
    preview.mutate(
      { file, options, idempotencyKey: generateId() },
      {
        onSuccess: (result) => setLastResponse({ result, layout: result }),
        onError: (error) => {
          if (error instanceof ApiError && error.details.layout) setLastResponse({ layout: error.details.layout });
        },
      },
    );
  }

  return {
    upload,
    result: save.data ?? lastResponse.result,
    layout: lastResponse.layout,
    error: preview.error ?? save.error,
    isPreviewing: preview.isPending,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    canSave: preview.isSuccess,
    selectFile(file) {
      setLastResponse({});
      requestPreview({}, file);
    },
    // Other columns give other rows, so these two discard the answers.
    setHasHeader: (value) => requestPreview({ hasHeader: value, columns }),
    assignColumn: (assignment) =>
      requestPreview({
        hasHeader,
        columns: [...columns.filter(({ index }) => index !== assignment.index), assignment],
      }),
    answerQuestions(newAnswers) {
      const answersByRowNumber = new Map([...answers, ...newAnswers].map((answer) => [answer.rowNumber, answer]));
      requestPreview({ hasHeader, columns, answers: [...answersByRowNumber.values()] });
    },
    saveImport: () => upload && save.mutate(upload),
  };
}
