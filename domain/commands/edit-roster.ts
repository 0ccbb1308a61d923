import { z } from 'zod';

import { getRequired } from '@/domain/collections';
import type { IsoDate } from '@/domain/documents';
import {
  createBirthDateSchema,
  firstNameSchema,
  lastNameSchema,
  patrolNameSchema,
} from '@/domain/fields';
import { getNextUpdatedAt } from '@/domain/history';
import type { FieldsOf, MergeWrite, SetWrite } from '@/domain/writes';

import { correctRank } from './change-rank';
import { assertCoordinator, type Command, type CommandContext } from './command';
import { createRankWrite } from './edit-catalog';

export function createYouthDetailsSchema(today: IsoDate, storedBirthDate?: IsoDate) {
  return z.object({
    firstName: firstNameSchema,
    lastName: lastNameSchema,
    birthDate: createBirthDateSchema(today, storedBirthDate),
    patrolName: patrolNameSchema,
  });
}

export type YouthDetails = z.output<ReturnType<typeof createYouthDetailsSchema>>;

export interface YouthDraft extends YouthDetails {
  rankId: string;
}

function createYouthWrites(
  { view, now, today, createId }: CommandContext,
  drafts: readonly YouthDraft[],
): SetWrite<'youth'>[] {
  assertCoordinator(view);
  const detailsSchema = createYouthDetailsSchema(today);
  return drafts.map(({ rankId, ...details }) => ({
    operation: 'set',
    collection: 'youth',
    sectionId: view.section.id,
    id: createId(),
    fields: {
      ...detailsSchema.parse(details),
      startingRankId: rankId,
      archived: false,
      updatedAt: now,
    },
  }));
}

function createYouthMerge(
  { view, now }: CommandContext,
  youthId: string,
  fields: Partial<FieldsOf<'youth'>>,
): MergeWrite<'youth'> {
  assertCoordinator(view);
  const { youth } = getRequired(view.youthById, youthId);
  return {
    operation: 'merge',
    collection: 'youth',
    sectionId: view.section.id,
    id: youthId,
    fields: { ...fields, updatedAt: getNextUpdatedAt([youth], now) },
  };
}

export function addYouth(drafts: readonly YouthDraft[]): Command {
  return (context) => createYouthWrites(context, drafts);
}

/** For an empty catalog: creates the rank and the youth in one save. */
export function addYouthWithFirstRank(details: readonly YouthDetails[], rankName: string): Command {
  return (context) => {
    const rankWrite = createRankWrite(context, rankName);
    const drafts = details.map((youth) => ({ ...youth, rankId: rankWrite.id }));
    return [rankWrite, ...createYouthWrites(context, drafts)];
  };
}

/** `changes` holds the fields that the user edited. A new `rankId` writes a rank correction. */
export function editYouth(
  youthId: string,
  { rankId, ...changes }: Partial<YouthDraft>,
  correctionNote = '',
): Command {
  return (context) => {
    const { youth } = getRequired(context.view.youthById, youthId);
    const schema = createYouthDetailsSchema(context.today, youth.birthDate).partial();
    const changedEntries = Object.entries(schema.parse(changes)).filter(
      ([name, value]) => value !== undefined && value !== youth[name as keyof YouthDetails],
    );
    const detailWrites =
      changedEntries.length > 0
        ? [createYouthMerge(context, youthId, Object.fromEntries(changedEntries))]
        : [];
    const rankWrites = rankId ? correctRank(youthId, rankId, correctionNote)(context) : [];
    return [...detailWrites, ...rankWrites];
  };
}

export function setYouthArchived(youthId: string, archived: boolean): Command {
  return (context) => [createYouthMerge(context, youthId, { archived })];
}
