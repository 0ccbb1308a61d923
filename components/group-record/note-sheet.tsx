import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/form-text-field';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { PixelButton } from '@/components/ui/pixel-button';
import { MAX_LENGTH, noteSchema } from '@/domain/fields';

const formSchema = z.object({ note: noteSchema });

interface NoteSheetProps {
  note: string;
  /** Says who can read the note. */
  hint: string;
  /** Called however the sheet is closed, so that typed text is never lost. */
  onSubmit: (note: string) => void;
}

export function NoteSheet({ note, hint, onSubmit }: NoteSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note },
  });
  const submit = () => void handleSubmit((values) => onSubmit(values.note))();

  return (
    <ModalSheet
      title="Add a note"
      subtitle="It replaces earlier notes. Leave it blank to keep them."
      onClose={submit}
      footer={<PixelButton label="Continue" onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint={hint}
        counterLimit={MAX_LENGTH.note}
        multiline
        autoFocus
      />
    </ModalSheet>
  );
}
