import { foldText, getFullName } from '@/domain/text';
import type { YouthProgress } from '@/domain/youth-progress';

/** The filter sheet is not virtualized, so it renders at most this many rows. */
export const MAX_YOUTH_CHOICES = 40;

/** Returns the first youth whose name or patrol contains `query`, and the count of the other matches. */
export function listYouthChoices(allYouth: readonly YouthProgress[], query: string) {
  const foldedQuery = foldText(query.trim());
  const matches = allYouth.filter(({ youth }) =>
    foldText(`${getFullName(youth)} ${youth.patrolName}`).includes(foldedQuery),
  );
  const choices = matches.slice(0, MAX_YOUTH_CHOICES);
  return { choices, omittedCount: matches.length - choices.length };
}
