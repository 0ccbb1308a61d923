import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { YouthDetails, YouthDraft } from '@/domain/commands/edit-roster';
import type { Youth } from '@/domain/documents';
import { getFullName } from '@/domain/text';
import {
  createYouthFormSchema,
  findDuplicateYouth,
  splitDate,
  type YouthFormInput,
  type YouthFormOutput,
} from '@/domain/youth-form';

import { useConfirm } from './use-confirm';
import { useDiscardPrompt } from './use-discard-prompt';
import { useSection } from './use-section';
import { useToday } from './use-today';

/** The form state that adding and editing share. `editedYouth` is absent when adding. */
export function useYouthForm(initialDraft: YouthDraft, editedYouth?: Youth) {
  const view = useSection();
  const today = useToday();
  const confirm = useConfirm();
  const needsFirstRank = !editedYouth && view.catalog.activeRanks.length === 0;
  const storedBirthDate = editedYouth && initialDraft.birthDate;

  const { control, handleSubmit, setFocus, formState } = useForm<
    YouthFormInput,
    unknown,
    YouthFormOutput
  >({
    resolver: zodResolver(createYouthFormSchema({ today, storedBirthDate, needsFirstRank })),
    defaultValues: {
      ...initialDraft,
      birthDate: splitDate(initialDraft.birthDate),
      firstRankName: '',
      rankChangeNote: '',
    },
  });
  const allowLeaving = useDiscardPrompt(formState.isDirty);

  async function confirmIfDuplicate(details: YouthDetails): Promise<boolean> {
    const duplicate = findDuplicateYouth(view.youth, details, editedYouth);
    if (!duplicate) return true;
    return confirm({
      title: `${getFullName(duplicate)} is already here`,
      message: duplicate.archived
        ? 'An archived youth has this name and birth date. Restore them from Archived youth to keep their records.'
        : 'A youth on the list has this name and birth date.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
    });
  }

  /** Calls `onValid` once the fields are valid and the user has accepted any duplicate. */
  function submit(onValid: (values: YouthFormOutput) => Promise<void>): Promise<void> {
    return handleSubmit(async (values) => {
      if (await confirmIfDuplicate(values)) await onValid(values);
    })();
  }

  return { control, setFocus, needsFirstRank, submit, allowLeaving };
}

export type YouthForm = ReturnType<typeof useYouthForm>;
