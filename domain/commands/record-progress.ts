import { getRequired } from '@/domain/collections';
import type { IsoDate, ProgressState } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import { createRecordDateSchema, noteSchema } from '@/domain/fields';
import { getNextUpdatedAt } from '@/domain/history';
import { canChangeState } from '@/domain/progress-record';
import type { FieldsOf, SetWrite } from '@/domain/writes';
import { getRecord } from '@/domain/youth-progress';

import { assertAdult, type Command, type CommandContext } from './command';

export interface RecordTarget {
  youthId: string;
  requirementId: string;
}

/** The fields that the user changed. A new `state` without a `date` is dated today. */
export interface RecordChange {
  state?: ProgressState;
  date?: IsoDate;
  note?: string;
}

export interface RecordEdit extends RecordChange {
  /** The coordinator saw another user's `done` and chose to revert it. */
  isCoordinatorOverride?: boolean;
}

type RevisionFields = Partial<FieldsOf<'progressRecords'>>;

/** Creates a revision by the signed-in user, ordered after the record's known revisions. */
export function createRevisionWrite(
  { view, now, createId }: CommandContext,
  { youthId, requirementId }: RecordTarget,
  fields: RevisionFields,
): SetWrite<'progressRecords'> {
  const knownRevisions = getRequired(view.youthById, youthId).history.revisions.filter(
    (revision) => revision.requirementId === requirementId,
  );
  return {
    operation: 'set',
    collection: 'progressRecords',
    sectionId: view.section.id,
    id: createId(),
    fields: {
      youthId,
      requirementId,
      state: null,
      date: null,
      note: null,
      authorId: view.membership.userId,
      isCoordinatorOverride: false,
      recordGroupId: null,
      undoneId: null,
      updatedAt: getNextUpdatedAt(knownRevisions, now),
      ...fields,
    },
  };
}

function validateChange({ date, note }: RecordChange, today: IsoDate): RecordChange {
  return {
    date: date === undefined ? undefined : createRecordDateSchema(today).parse(date),
    note: note === undefined ? undefined : noteSchema.parse(note),
  };
}

/** Returns the fields of `change` that differ from the record, or null if none does. */
function findChangedFields(
  { view, today }: CommandContext,
  target: RecordTarget,
  change: RecordChange,
): RevisionFields | null {
  const record = getRecord(getRequired(view.youthById, target.youthId), target.requirementId);
  const fields: RevisionFields = {};
  if (change.state !== undefined && change.state !== record.state) {
    fields.state = change.state;
    fields.date = change.date ?? today;
  } else if (change.date !== undefined && change.date !== record.date) {
    fields.date = change.date;
  }
  if (change.note !== undefined && change.note !== record.note) fields.note = change.note;
  return Object.keys(fields).length > 0 ? fields : null;
}

/** Saves one record. Writes nothing if `edit` changes nothing, so a repeated tap saves once. */
export function recordProgress(target: RecordTarget, edit: RecordEdit): Command {
  return (context) => {
    const { view, today } = context;
    assertAdult(view);
    const fields = findChangedFields(context, target, { ...edit, ...validateChange(edit, today) });
    if (!fields) return [];

    const record = getRecord(getRequired(view.youthById, target.youthId), target.requirementId);
    if (fields.state && !canChangeState(record, view.membership)) {
      throw new AppError('revert_not_allowed');
    }
    const isCoordinatorOverride =
      edit.isCoordinatorOverride === true && view.membership.role === 'coordinator';
    return [createRevisionWrite(context, target, { ...fields, isCoordinatorOverride })];
  };
}

/**
 * Saves the same change to several records under one `recordGroupId`. Records that are already
 * done are left unchanged, and a blank note keeps each record's own note.
 */
export function recordGroupProgress(
  targets: readonly RecordTarget[],
  change: Required<RecordChange>,
): Command {
  return (context) => {
    const { view, today, createId } = context;
    assertAdult(view);
    const { date, note } = validateChange(change, today);
    const groupChange = { state: change.state, date, note: note || undefined };
    const recordGroupId = createId();

    return targets.flatMap((target) => {
      const record = getRecord(getRequired(view.youthById, target.youthId), target.requirementId);
      const fields = record.state !== 'done' && findChangedFields(context, target, groupChange);
      return fields ? [createRevisionWrite(context, target, { ...fields, recordGroupId })] : [];
    });
  };
}
