import type { YouthDetails } from '@/domain/commands/edit-roster';
import { foldText, getFullName } from '@/domain/text';

/** Equal for the same name and birth date, whatever the case, accents or split of the name. */
export function getIdentityKey(youth: Omit<YouthDetails, 'patrolName'>): string {
  return `${youth.birthDate} ${foldText(getFullName(youth))}`;
}
