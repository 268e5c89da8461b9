import type { BankTable, DepositImportResult } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ApiError } from '@/lib/api/errors';
import { showErrorToast } from '@/lib/api/showErrorToast';
import { useApiClient } from '@/lib/api/useApiClient';
import { useMembership } from '@/lib/auth/hooks';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { readClipboard } from '@/lib/services/readClipboard';
import { useServices } from '@/lib/services/ServicesProvider';
import { useSyncEngine } from '@/lib/sync/contexts';

import { sendAlerts, uploadBankFile, type BankUpload } from './api';

type ImportInput = BankUpload | { text: string };

/** What a sheet must ask before the import can continue. */
type ImportQuestion =
  | { kind: 'text' }
  | { kind: 'password'; upload: BankUpload }
  | { kind: 'columns'; upload: BankUpload; table: BankTable };

export type DepositImport = {
  result: DepositImportResult | undefined;
  error: Error | null;
  isPending: boolean;
  question: ImportQuestion | null;
  pasteAlerts: () => void;
  chooseFile: () => void;
  sendImport: (input: ImportInput) => void;
  /** Set after the import of a file whose columns the owner has assigned. */
  changeColumns: (() => void) | undefined;
  closeQuestion: () => void;
};

export function useDepositImport(): DepositImport {
  const apiClient = useApiClient();
  const { pickFile, deleteCachedFiles } = useServices();
  const { isOwner } = useMembership();
  const { refreshTopics } = useSyncEngine();
  const guardDoubleTap = useDoubleTapGuard();
  const [question, setQuestion] = useState<ImportQuestion | null>(null);
  const [hasPickedFile, setHasPickedFile] = useState(false);

  // The picker's copy of the file holds balances and withdrawals.
  useEffect(() => {
    if (hasPickedFile) return () => void deleteCachedFiles().catch(showErrorToast);
  }, [hasPickedFile, deleteCachedFiles]);

  const { data, error, isPending, variables, mutate, reset } = useMutation({
    mutationFn: (input: ImportInput) =>
      'text' in input ? sendAlerts(apiClient, input.text) : uploadBankFile(apiClient, input),
    onSuccess() {
      setQuestion(null);
      return refreshTopics(['deposits']);
    },
  });

  function findQuestion({ code, details }: ApiError, upload: BankUpload): ImportQuestion | null {
    if (code === 'import_file_encrypted') return { kind: 'password', upload };
    return isOwner && details.bankTable ? { kind: 'columns', upload, table: details.bankTable } : null;
  }

  /** The question replaces the error or the result of the previous attempt. */
  function askQuestion(newQuestion: ImportQuestion | null): void {
    if (!newQuestion) return;
    reset();
    setQuestion(newQuestion);
  }

  function sendImport(input: ImportInput): void {
    mutate(input, {
      onError(importError) {
        if (importError instanceof ApiError && 'file' in input) askQuestion(findQuestion(importError, input));
      },
    });
  }

  async function pasteAlerts(): Promise<void> {
    const text = await readClipboard();
    if (text.trim() === '') askQuestion({ kind: 'text' });
    else sendImport({ text });
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile().catch(showErrorToast);
    if (!file) return;
    setHasPickedFile(true);
    sendImport({ file });
  }

  const table = data?.assignedTable;
  const upload = variables && 'file' in variables ? variables : undefined;
  return {
    result: data,
    error,
    isPending,
    question,
    pasteAlerts: () => void guardDoubleTap(pasteAlerts),
    chooseFile: () => void guardDoubleTap(chooseFile),
    sendImport,
    changeColumns: isOwner && table && upload ? () => setQuestion({ kind: 'columns', upload, table }) : undefined,
    closeQuestion: () => setQuestion(null),
  };
}
