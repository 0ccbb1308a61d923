import { useCallback } from 'react';

import type { Command } from '@/domain/commands/command';
import { undoSave } from '@/domain/commands/undo';
import { getErrorMessage } from '@/domain/errors';
import type { DocumentWrite } from '@/domain/writes';

import { useHaptics } from './use-haptics';
import { useMembership } from './use-section';
import { useSession } from './use-session';
import { useToast } from './use-toast';

interface SaveOptions {
  /** Confirms the save with haptics and a toast, if it wrote anything. */
  message?: string | ((writes: readonly DocumentWrite[]) => string);
  /** Adds Undo to the toast. `true` undoes the saved records and rank changes. */
  undo?: true | Command;
}

/** Resolves with the stored writes, or with null after it has shown the error in a toast. */
export type Save = (command: Command, options?: SaveOptions) => Promise<DocumentWrite[] | null>;

/** Returns a stable function that runs a command on the open section. It never waits for the network. */
export function useSave(): Save {
  const { store } = useSession();
  const { sectionId } = useMembership();
  const showToast = useToast();
  const haptics = useHaptics();

  return useCallback<Save>(
    (command, options) => {
      const save: Save = async (savedCommand, { message, undo } = {}) => {
        try {
          const writes = await store.save(sectionId, savedCommand);
          if (message && writes.length > 0) {
            const undoCommand = undo === true ? undoSave(writes) : undo;
            haptics.playSuccess();
            showToast({
              message: typeof message === 'string' ? message : message(writes),
              action: undoCommand && {
                label: 'Undo',
                onPress: () => void save(undoCommand, { message: 'Undone' }),
              },
            });
          }
          return writes;
        } catch (error) {
          haptics.playError();
          showToast({ message: getErrorMessage(error), tone: 'error' });
          return null;
        }
      };
      return save(command, options);
    },
    [store, sectionId, showToast, haptics],
  );
}
