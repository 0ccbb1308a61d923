import { z } from 'zod';

import type { RecordEdit } from './commands/record-progress';
import type { IsoDate, ProgressState } from './documents';
import { createRecordDateSchema, noteSchema, progressStateSchema } from './fields';
import type { ProgressRecord } from './progress-record';

/**
 * The record sheet's form. A field is undefined until the user touches it, so that it follows
 * changes from other devices while the sheet is open and is never sent back to them.
 */
export function createRecordDraftSchema(today: IsoDate) {
  return z.object({
    state: progressStateSchema.optional(),
    date: createRecordDateSchema(today).optional(),
    note: noteSchema.optional(),
    /** Whether the sheet showed another user's `done` when the user chose `state`. */
    hasSeenOtherDone: z.boolean().optional(),
  });
}

type RecordDraft = z.output<ReturnType<typeof createRecordDraftSchema>>;

export function isDoneByOtherUser(record: ProgressRecord, userId: string): boolean {
  return record.state === 'done' && record.completedByUserId !== userId;
}

/** Returns the fields of `draft` that differ from `record`, or null if none does. */
export function findRecordEdit(
  record: ProgressRecord,
  draft: RecordDraft,
  userId: string,
): RecordEdit | null {
  const edit: RecordEdit = {};
  const isDoneByOther = isDoneByOtherUser(record, userId);
  // A `done` that arrived after the user chose a state takes precedence over that choice.
  const isOutdated = isDoneByOther && !draft.hasSeenOtherDone;

  if (draft.state && draft.state !== record.state && !isOutdated) {
    edit.state = draft.state;
    if (isDoneByOther) edit.isCoordinatorOverride = true;
  }
  if (draft.date && (edit.state || draft.date !== record.date)) edit.date = draft.date;
  if (draft.note !== undefined && draft.note.trim() !== record.note) edit.note = draft.note;
  return Object.keys(edit).length > 0 ? edit : null;
}

/** Returns the state and date that `record` has after `edit`. */
export function previewRecordEdit(
  record: ProgressRecord,
  edit: RecordEdit | null,
  today: IsoDate,
): { state: ProgressState; date: IsoDate } {
  const defaultDate = edit?.state ? today : (record.date ?? today);
  return { state: edit?.state ?? record.state, date: edit?.date ?? defaultDate };
}
