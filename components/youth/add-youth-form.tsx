import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { PixelButton } from '@/components/ui/pixel-button';
import { addYouth, addYouthWithFirstRank, type YouthDraft } from '@/domain/commands/edit-roster';
import { findPatrol, listPatrols } from '@/domain/patrols';
import { getFullName } from '@/domain/text';
import type { DocumentWrite, SetWrite } from '@/domain/writes';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSave } from '@/hooks/use-save';
import { useSection } from '@/hooks/use-section';
import { useYouthForm } from '@/hooks/use-youth-form';

import { RankField } from './rank-field';
import { YouthDetailsFields } from './youth-details-fields';

export type YouthDefaults = Pick<YouthDraft, 'patrolName' | 'rankId'>;

interface AddYouthFormProps {
  defaults: YouthDefaults;
  onClose: () => void;
  /** Called after a save, with the values that the next youth probably shares. */
  onAddAnother: (defaults: YouthDefaults) => void;
  onInvite: (youthId: string) => void;
}

function isYouthCreation(write: DocumentWrite): write is SetWrite<'youth'> {
  return write.collection === 'youth' && write.operation === 'set';
}

export function AddYouthForm({ defaults, onClose, onAddAnother, onInvite }: AddYouthFormProps) {
  const { activeYouth } = useSection();
  const save = useSave();
  const form = useYouthForm({ firstName: '', lastName: '', birthDate: '', ...defaults });

  const saveYouth = useAsyncAction((onSaved: (write: SetWrite<'youth'>) => void) =>
    form.submit(async (values) => {
      const patrol = findPatrol(listPatrols(activeYouth), values.patrolName);
      const draft = { ...values, patrolName: patrol?.name ?? values.patrolName };
      const command = form.needsFirstRank
        ? addYouthWithFirstRank([draft], values.firstRankName)
        : addYouth([draft]);
      const writes = await save(command, { message: `${getFullName(draft)} added` });
      const youthWrite = writes?.find(isYouthCreation);
      if (!youthWrite) return;
      form.allowLeaving();
      onSaved(youthWrite);
    }),
  );

  return (
    <FormScreen
      title="Add youth"
      onBack={onClose}
      footer={<PixelButton label="Save" onPress={() => saveYouth.run(onClose)} />}
    >
      <YouthDetailsFields form={form} autoFocus />
      {form.needsFirstRank ? (
        <FormTextField
          control={form.control}
          name="firstRankName"
          label="Starting rank"
          placeholder="Name your first rank"
          hint="There are no ranks yet, so this creates the first one. Add its requirements from the Section tab."
          autoCapitalize="words"
        />
      ) : (
        <RankField control={form.control} label="Starting rank" />
      )}
      <ListCard>
        <ListRow
          icon="group-add"
          title="Save and add another"
          onPress={() =>
            saveYouth.run(({ fields }) =>
              onAddAnother({ patrolName: fields.patrolName, rankId: fields.startingRankId }),
            )
          }
        />
        <ListRow
          icon="qr-code"
          title="Save and invite"
          subtitle="Makes a code that opens their own map"
          onPress={() => saveYouth.run(({ id }) => onInvite(id))}
        />
      </ListCard>
    </FormScreen>
  );
}
