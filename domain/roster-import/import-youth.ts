import type { Command } from '@/domain/commands/command';
import { addYouth, type YouthDraft } from '@/domain/commands/edit-roster';

import { getIdentityKey } from './identity';

/** Adds each of `drafts` that is not in the section, archived or not, when the command runs. */
export function importYouth(drafts: readonly YouthDraft[]): Command {
  return (context) => {
    const knownKeys = new Set(context.view.youth.map(getIdentityKey));
    const newDrafts = drafts.filter((draft) => {
      const key = getIdentityKey(draft);
      const isNew = !knownKeys.has(key);
      knownKeys.add(key);
      return isNew;
    });
    return addYouth(newDrafts)(context);
  };
}
