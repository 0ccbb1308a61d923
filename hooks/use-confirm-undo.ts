import { undoRevisions } from '@/domain/commands/undo';
import type { RecordItem } from '@/domain/feed/feed-item';
import { getFullName } from '@/domain/text';

import { useConfirm } from './use-confirm';
import { useSave } from './use-save';

type Records = readonly [RecordItem, ...RecordItem[]];

function formatQuestion(records: Records): string {
  return records.length === 1
    ? `Undo this record for ${getFullName(records[0].youth)}?`
    : `Undo all ${records.length} records?`;
}

function describeEffect(records: Records): string {
  return [
    'What you saved here stops counting and leaves the history and Activity.',
    records.some(({ revision }) => revision.note) && 'Its note is withdrawn.',
    records.some((record) => record.replacedNoteRevision) && 'The earlier note can show again.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that undoes the signed-in user's own `records` after a confirmation. */
export function useConfirmUndo() {
  const confirm = useConfirm();
  const save = useSave();

  return async (records: Records): Promise<void> => {
    const isConfirmed = await confirm({
      title: formatQuestion(records),
      message: describeEffect(records),
      confirmLabel: records.length === 1 ? 'Undo record' : 'Undo records',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await save(undoRevisions(records.map(({ revision }) => revision)), { message: 'Undone' });
  };
}
