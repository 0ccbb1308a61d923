import { useState } from 'react';

import {
  recordGroupProgress,
  type RecordChange,
  type RecordTarget,
} from '@/domain/commands/record-progress';
import { countChangedRecords } from '@/domain/plan/group-selection';

import { useAsyncAction } from './use-async-action';
import { useDiscardPrompt } from './use-discard-prompt';
import { useSave } from './use-save';
import { useSection } from './use-section';
import { useToday } from './use-today';

type GroupChange = Required<RecordChange>;

interface GroupSaveOptions {
  targets: readonly RecordTarget[];
  /** Whether leaving would lose a selection that took more than one press. */
  hasUnsavedSelection: boolean;
  formatMessage: (savedCount: number, change: GroupChange) => string;
  onSaved: () => void;
}

/** Holds the state, date and note of a save to several records, and runs it with one Undo. */
export function useGroupSave({
  targets,
  hasUnsavedSelection,
  formatMessage,
  onSaved,
}: GroupSaveOptions) {
  const view = useSection();
  const today = useToday();
  const save = useSave();
  const [edits, setEdits] = useState<RecordChange>({});

  const { state = 'done', date = today, note = '' } = edits;
  // A change of time zone can move `today` to before a date that was valid when it was chosen.
  const change: GroupChange = { state, note, date: date < today ? date : today };
  const allowLeaving = useDiscardPrompt(hasUnsavedSelection || note !== '');

  const { run } = useAsyncAction(async () => {
    const writes = await save(recordGroupProgress(targets, change), {
      message: ({ length }) => formatMessage(length, change),
      undo: true,
    });
    if (!writes?.length) return;
    allowLeaving();
    onSaved();
  });

  return {
    change,
    selectedCount: targets.length,
    changedCount: countChangedRecords(view, targets, change, today),
    updateChange: (edit: RecordChange) => setEdits((current) => ({ ...current, ...edit })),
    submit: run,
  };
}

export type GroupSave = ReturnType<typeof useGroupSave>;
