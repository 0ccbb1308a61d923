import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { PixelButton } from '@/components/ui/pixel-button';
import { editYouth, type YouthDraft } from '@/domain/commands/edit-roster';
import { MAX_LENGTH } from '@/domain/fields';
import { getFullName } from '@/domain/text';
import { findDraftChanges } from '@/domain/youth-form';
import type { YouthProgress } from '@/domain/youth-progress';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSave } from '@/hooks/use-save';
import { useYouthArchive } from '@/hooks/use-youth-archive';
import { useYouthForm } from '@/hooks/use-youth-form';

import { RankField } from './rank-field';
import { YouthDetailsFields } from './youth-details-fields';

interface EditYouthFormProps {
  progress: YouthProgress;
  isInviting: boolean;
  onInvite: () => void;
  onArchived: () => void;
  onClose: () => void;
}

function createDraft({ youth, currentRankId }: YouthProgress): YouthDraft {
  const { firstName, lastName, birthDate, patrolName } = youth;
  return { firstName, lastName, birthDate, patrolName, rankId: currentRankId };
}

export function EditYouthForm({
  progress,
  isInviting,
  onInvite,
  onArchived,
  onClose,
}: EditYouthFormProps) {
  const { youth } = progress;
  const save = useSave();
  const { archiveYouth } = useYouthArchive();
  const [initialDraft] = useState(() => createDraft(progress));
  const form = useYouthForm(initialDraft, youth);
  const isRankChanged = useWatch({ control: form.control, name: 'rankId' }) !== initialDraft.rankId;

  const saveChanges = useAsyncAction(() =>
    form.submit(async (values) => {
      const changes = findDraftChanges(initialDraft, values);
      const writes = await save(editYouth(youth.id, changes, values.rankChangeNote), {
        message: `${getFullName(values)} saved`,
      });
      if (!writes) return;
      form.allowLeaving();
      onClose();
    }),
  );

  async function deleteYouth() {
    if (!(await archiveYouth(youth))) return;
    form.allowLeaving();
    onArchived();
  }

  return (
    <FormScreen
      title="Edit youth"
      subtitle={getFullName(youth)}
      onBack={onClose}
      footer={<PixelButton label="Save" onPress={saveChanges.run} />}
    >
      {youth.archived && <Banner tone="warning" message={`${youth.firstName} is archived.`} />}
      <YouthDetailsFields form={form} />
      <RankField control={form.control} label="Rank" />
      {isRankChanged && (
        <FormTextField
          multiline
          control={form.control}
          name="rankChangeNote"
          label="Why the rank changed"
          placeholder="Optional"
          hint={`${youth.firstName} can read this note.`}
          counterLimit={MAX_LENGTH.note}
        />
      )}
      {!youth.archived && (
        <ListCard>
          <ListRow
            icon="qr-code"
            title={`Invite ${youth.firstName}`}
            subtitle={isInviting ? 'Making a code…' : 'Makes a code that opens their own map'}
            isDisabled={isInviting}
            onPress={onInvite}
          />
          <ListRow icon="delete-outline" title="Delete youth" isDestructive onPress={deleteYouth} />
        </ListCard>
      )}
    </FormScreen>
  );
}
