import { isSameValue, type Conflict, type EditValue, type FieldEdit, type MutationInput } from '@chanjang/core';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui';
import { showErrorToast } from '@/lib/api/showErrorToast';
import { describeConflict, listOverwrittenFields } from '@/lib/pendingChanges/describeConflict';
import { useDescriptionContext } from '@/lib/pendingChanges/useDescriptionContext';
import { useSyncEngine } from '@/lib/sync/contexts';
import { showToast } from '@/lib/toast/showToast';

import { ChangeActions, type ChangeAction } from './ChangeActions';
import { ChangeSummary } from './ChangeSummary';
import { OverwriteRow } from './OverwriteRow';

type ConflictCardProps = {
  conflict: Conflict;
  openAction?: ChangeAction;
  /** Takes the place of Dismiss for a conflict that the server also stores. */
  resolveAction?: ChangeAction;
  /** Returns the mutation that undoes `edits`. Undefined when the entity can no longer be edited. */
  buildRestoreMutation?: (edits: FieldEdit[]) => MutationInput;
  /** Returns undefined when the device does not have the entity. */
  findCurrentValue?: (edit: FieldEdit) => EditValue | undefined;
};

export function ConflictCard({
  conflict,
  openAction,
  resolveAction,
  buildRestoreMutation,
  findCurrentValue,
}: ConflictCardProps): ReactElement {
  const context = useDescriptionContext();
  const { t } = context;
  const { queue } = useSyncEngine();
  const description = describeConflict(conflict, context);
  const overwrites = listOverwrittenFields(conflict);
  const [choices, setChoices] = useState(new Map<FieldEdit, boolean>());
  // Restore would overwrite a later edit too, so such a field starts unselected.
  const selectedEdits = overwrites.filter((edit) => choices.get(edit) ?? findLaterValue(edit) === undefined);
  const hasLaterValue = overwrites.some((edit) => findLaterValue(edit) !== undefined);
  const hasChoice = buildRestoreMutation !== undefined && (overwrites.length > 1 || hasLaterValue);

  /** Returns the value of a field that was edited again after `edit`. */
  function findLaterValue(edit: FieldEdit): EditValue | undefined {
    const currentValue = findCurrentValue?.(edit);
    return currentValue === undefined || isSameValue(currentValue, edit.to) ? undefined : currentValue;
  }

  function selectEdit(edit: FieldEdit, isSelected: boolean): void {
    setChoices(new Map(choices).set(edit, isSelected));
  }

  async function restoreValues(): Promise<void> {
    const result = await queue.enqueueMutation(buildRestoreMutation?.(selectedEdits) ?? []);
    if (result.status === 'rejected') throw result.error;
    await queue.dismissConflicts([conflict]);
    showToast(t('conflict.restored'));
  }

  const canRestore = buildRestoreMutation !== undefined && selectedEdits.length > 0;
  const actions = [
    resolveAction ?? { label: t('conflict.dismiss'), onPress: () => queue.dismissConflicts([conflict]) },
    openAction,
    canRestore && { label: t('conflict.restore'), onPress: () => restoreValues().catch(showErrorToast) },
  ];

  return (
    <Card className="gap-3">
      <ChangeSummary {...description} tone="warning" />
      {overwrites.map((edit) => (
        <OverwriteRow
          key={`${edit.field}:${edit.menuItemId}`}
          edit={edit}
          laterValue={findLaterValue(edit)}
          isSelected={selectedEdits.includes(edit)}
          onSelect={hasChoice ? (isSelected) => selectEdit(edit, isSelected) : undefined}
        />
      ))}
      <ChangeActions title={description.title} actions={actions} />
    </Card>
  );
}
