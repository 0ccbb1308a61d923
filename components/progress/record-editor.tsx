import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';
import { PixelButton } from '@/components/ui/pixel-button';
import { ProgressStatePicker } from '@/components/ui/progress-state-picker';
import { RecentDateField } from '@/components/ui/recent-date-field';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { recordProgress } from '@/domain/commands/record-progress';
import type { ProgressState } from '@/domain/documents';
import { describeRevertPermission } from '@/domain/feed/sentences';
import { MAX_LENGTH } from '@/domain/fields';
import { canChangeState } from '@/domain/progress-record';
import {
  createRecordDraftSchema,
  findRecordEdit,
  isDoneByOtherUser,
  previewRecordEdit,
} from '@/domain/record-draft';
import { getMemberName } from '@/domain/section-view';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { useSave } from '@/hooks/use-save';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';

import { RecordHistory } from './record-history';
import type { RecordSheetProps } from './record-viewer';

const OPEN_STATES: ProgressState[] = ['not_started', 'in_progress'];

/** The record sheet of a leader or coordinator. */
export function RecordEditor({ youth, requirement, record, subtitle, onClose }: RecordSheetProps) {
  const view = useSection();
  const today = useToday();
  const save = useSave();
  const { control, setValue, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRecordDraftSchema(today)),
  });
  const draft = useWatch({ control });
  const edit = findRecordEdit(record, draft, view.membership.userId);
  const { state, date } = previewRecordEdit(record, edit, today);
  const allowLeaving = useDiscardPrompt(edit !== null);
  const isLocked = !canChangeState(record, view.membership);
  const completerName = record.completedByUserId && getMemberName(view, record.completedByUserId);

  function chooseState(chosenState: ProgressState) {
    setValue('state', chosenState);
    setValue('hasSeenOtherDone', isDoneByOtherUser(record, view.membership.userId));
  }

  const submit = useAsyncAction(
    handleSubmit(async () => {
      if (!edit) return;
      const target = { youthId: youth.id, requirementId: requirement.id };
      const writes = await save(recordProgress(target, edit), {
        message: `Saved for ${youth.firstName}`,
        undo: true,
      });
      if (!writes) return;
      allowLeaving();
      onClose();
    }),
  );

  return (
    <Sheet
      title={requirement.title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<PixelButton label="Save" isDisabled={!edit} onPress={submit.run} />}
    >
      {youth.archived && <Banner tone="warning" message={`${youth.firstName} is archived.`} />}
      {requirement.archived && (
        <Banner tone="warning" message="This requirement is archived and no longer counts." />
      )}
      <ProgressStatePicker
        value={state}
        onChange={chooseState}
        disabledStates={isLocked ? OPEN_STATES : undefined}
      />
      {isLocked && (
        <Banner
          icon="lock-outline"
          message={`${completerName} marked this done. ${describeRevertPermission(view, record.completedByUserId)}`}
        />
      )}
      {edit?.isCoordinatorOverride && (
        <Banner
          tone="warning"
          message={`${completerName} marked this done. Saving changes it back.`}
        />
      )}
      <RecentDateField
        value={date}
        today={today}
        error={formState.errors.date?.message}
        onChange={(chosenDate) => setValue('date', chosenDate, { shouldValidate: true })}
      />
      <TextField
        multiline
        label="Note"
        placeholder="Optional"
        hint={`${youth.firstName} can read this note.`}
        counterLimit={MAX_LENGTH.note}
        value={draft.note ?? record.note}
        error={formState.errors.note?.message}
        onChangeText={(note) => setValue('note', note, { shouldValidate: true })}
      />
      <RecordHistory youth={youth} record={record} today={today} />
    </Sheet>
  );
}
