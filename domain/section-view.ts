import { buildCatalog, type Catalog } from './catalog';
import type {
  EpochMs,
  Favorite,
  Membership,
  Rank,
  ReminderSetting,
  Requirement,
  Section,
  Youth,
} from './documents';
import { compareCodeUnits, comparePersonNames } from './text';
import { buildYouthProgress, type YouthHistory, type YouthProgress } from './youth-progress';

/** A section's documents with unsent writes applied. An unchanged list keeps its identity. */
interface SectionDocuments {
  section: Section;
  /** The signed-in user's membership. */
  membership: Membership;
  /** Includes removed members. A youth member receives only the adults. */
  members: readonly Membership[];
  favorites: readonly Favorite[];
  reminderSetting: ReminderSetting | null;
  youth: readonly Youth[];
  ranks: readonly Rank[];
  requirements: readonly Requirement[];
  getHistory: (youthId: string) => YouthHistory;
}

/** The immutable model that screens and commands read. */
export interface SectionView extends Omit<SectionDocuments, 'getHistory'> {
  catalog: Catalog;
  /** Sorted by name; includes archived youth. */
  allYouth: readonly YouthProgress[];
  /** Sorted by name. */
  activeYouth: readonly YouthProgress[];
  youthById: ReadonlyMap<string, YouthProgress>;
  favoriteYouthIds: ReadonlySet<string>;
}

function sortRoster(youth: readonly Youth[]): Youth[] {
  return [...youth].sort(
    (left, right) => comparePersonNames(left, right) || compareCodeUnits(left.id, right.id),
  );
}

/**
 * Reuses each part of `previousView` whose inputs are unchanged, so a save resolves only the
 * youth that it changed and the other `YouthProgress` objects keep their identity.
 */
export function buildSectionView(
  { getHistory, ...documents }: SectionDocuments,
  previousView?: SectionView,
): SectionView {
  const isSameCatalog =
    previousView?.ranks === documents.ranks && previousView.requirements === documents.requirements;
  const catalog = isSameCatalog
    ? previousView.catalog
    : buildCatalog(documents.ranks, documents.requirements);

  const roster =
    previousView?.youth === documents.youth
      ? previousView.allYouth.map(({ youth }) => youth)
      : sortRoster(documents.youth);

  const allYouth = roster.map((youth) => {
    const history = getHistory(youth.id);
    const previous = isSameCatalog ? previousView.youthById.get(youth.id) : undefined;
    const isUnchanged = previous?.youth === youth && previous.history === history;
    return isUnchanged ? previous : buildYouthProgress(youth, history, catalog);
  });

  return {
    ...documents,
    catalog,
    allYouth,
    activeYouth: allYouth.filter(({ youth }) => !youth.archived),
    youthById: new Map(allYouth.map((progress) => [progress.youth.id, progress])),
    favoriteYouthIds: new Set(documents.favorites.map(({ youthId }) => youthId)),
  };
}

/** Returns the time of the user's latest progress record or rank change, including unsent ones. */
export function findLastRecordAt(view: SectionView, userId: string): EpochMs | null {
  const times = view.allYouth.flatMap(
    (progress) => progress.lastRecordAtByAuthorId.get(userId) ?? [],
  );
  return times.length > 0 ? Math.max(...times) : null;
}

export function getMemberName(view: Pick<SectionView, 'members'>, userId: string): string {
  return view.members.find((member) => member.userId === userId)?.displayName ?? 'Former member';
}

/** Returns "You" for the signed-in user. */
export function getAuthorName(
  view: Pick<SectionView, 'members' | 'membership'>,
  authorId: string,
): string {
  return authorId === view.membership.userId ? 'You' : getMemberName(view, authorId);
}
