import { isRankNameTaken, listActiveRequirements } from '@/domain/catalog';
import { getRequired } from '@/domain/collections';
import type { Rank, Requirement } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import { rankNameSchema, requirementTitleSchema } from '@/domain/fields';
import { getNextUpdatedAt } from '@/domain/history';
import { listYouthInRank } from '@/domain/plan/requirement-needs';
import type { DocumentWrite, FieldsOf, SetWrite } from '@/domain/writes';

import { assertCoordinator, type Command, type CommandContext } from './command';

export interface RankDraft {
  name: string;
  requirementTitles: readonly string[];
}

type CatalogCollection = 'ranks' | 'requirements';
type CatalogFields = Partial<FieldsOf<'ranks'> & FieldsOf<'requirements'>>;
export type MoveDirection = 'up' | 'down';

function getNextOrder(items: readonly (Rank | Requirement)[]): number {
  return items.reduce((order, item) => Math.max(order, item.order + 1), 0);
}

/** Creates a rank at `offset` positions after the end of the catalog. */
export function createRankWrite(
  { view, now, createId }: CommandContext,
  name: string,
  offset = 0,
): SetWrite<'ranks'> {
  return {
    operation: 'set',
    collection: 'ranks',
    sectionId: view.section.id,
    id: createId(),
    fields: {
      name: rankNameSchema.parse(name),
      order: getNextOrder(view.ranks) + offset,
      archived: false,
      updatedAt: now,
    },
  };
}

function createRequirementWrites(
  { view, now, createId }: CommandContext,
  rankId: string,
  titles: readonly string[],
): SetWrite<'requirements'>[] {
  const firstOrder = getNextOrder(view.requirements.filter((item) => item.rankId === rankId));
  return titles.map((title, index) => ({
    operation: 'set',
    collection: 'requirements',
    sectionId: view.section.id,
    id: createId(),
    fields: {
      rankId,
      title: requirementTitleSchema.parse(title),
      order: firstOrder + index,
      archived: false,
      updatedAt: now,
    },
  }));
}

function mergeItem(collection: CatalogCollection, id: string, fields: CatalogFields): Command {
  return ({ view, now }) => {
    assertCoordinator(view);
    const sectionId = view.section.id;
    const { rankById, requirementById } = view.catalog;
    const item = getRequired<Rank | Requirement>(
      collection === 'ranks' ? rankById : requirementById,
      id,
    );
    const updatedAt = getNextUpdatedAt([item], now);
    return [{ operation: 'merge', collection, sectionId, id, fields: { ...fields, updatedAt } }];
  };
}

/** Swaps an item with its neighbor, and renumbers the siblings whose `order` values are equal. */
function moveItem(
  context: CommandContext,
  collection: CatalogCollection,
  siblings: readonly (Rank | Requirement)[],
  id: string,
  direction: MoveDirection,
): DocumentWrite[] {
  const index = siblings.findIndex((item) => item.id === id);
  const neighborIndex = direction === 'up' ? index - 1 : index + 1;
  const item = siblings[index];
  const neighbor = siblings[neighborIndex];
  if (!item || !neighbor) return [];

  const reorderedItems = [...siblings];
  reorderedItems[index] = neighbor;
  reorderedItems[neighborIndex] = item;

  let order = -Infinity;
  return reorderedItems.flatMap((sibling, position) => {
    order = Math.max(order + 1, siblings[position]?.order ?? 0);
    return sibling.order === order ? [] : mergeItem(collection, sibling.id, { order })(context);
  });
}

/** Appends ranks, each with its requirements. */
export function addRanks(drafts: readonly RankDraft[]): Command {
  return (context) => {
    assertCoordinator(context.view);
    return drafts.flatMap(({ name, requirementTitles }, index) => {
      const rankWrite = createRankWrite(context, name, index);
      return [rankWrite, ...createRequirementWrites(context, rankWrite.id, requirementTitles)];
    });
  };
}

export function addRequirements(rankId: string, titles: readonly string[]): Command {
  return (context) => {
    assertCoordinator(context.view);
    return createRequirementWrites(context, rankId, titles);
  };
}

export function renameRank(rankId: string, name: string): Command {
  return (context) => mergeItem('ranks', rankId, { name: rankNameSchema.parse(name) })(context);
}

export function renameRequirement(requirementId: string, title: string): Command {
  return (context) => {
    const fields = { title: requirementTitleSchema.parse(title) };
    return mergeItem('requirements', requirementId, fields)(context);
  };
}

export function moveRank(rankId: string, direction: MoveDirection): Command {
  return (context) =>
    moveItem(context, 'ranks', context.view.catalog.activeRanks, rankId, direction);
}

export function moveRequirement(requirementId: string, direction: MoveDirection): Command {
  return (context) => {
    const { catalog } = context.view;
    const { rankId } = getRequired(catalog.requirementById, requirementId);
    const siblings = listActiveRequirements(catalog, rankId);
    return moveItem(context, 'requirements', siblings, requirementId, direction);
  };
}

export function setRankArchived(rankId: string, archived: boolean): Command {
  return (context) => {
    const { view } = context;
    const { name } = getRequired(view.catalog.rankById, rankId);
    if (archived && listYouthInRank(view, rankId).length > 0) throw new AppError('rank_in_use');
    if (!archived && isRankNameTaken(view.catalog, name, rankId))
      throw new AppError('rank_name_taken');
    return mergeItem('ranks', rankId, { archived })(context);
  };
}

export function setRequirementArchived(requirementId: string, archived: boolean): Command {
  return mergeItem('requirements', requirementId, { archived });
}
