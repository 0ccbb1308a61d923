import { ModalSheet } from '@/components/ui/modal-sheet';
import { PixelButton } from '@/components/ui/pixel-button';
import { TextField } from '@/components/ui/text-field';
import { MAX_LENGTH, noteSchema } from '@/domain/fields';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';

interface NoteSheetProps {
  note: string;
  /** Says who can read the note. */
  hint: string;
  /** Called however the sheet is closed, so that typed text is never lost. */
  onSubmit: (note: string) => void;
}

export function NoteSheet({ note, hint, onSubmit }: NoteSheetProps) {
  const { submit, focus, fieldProps } = useSingleFieldForm({
    schema: noteSchema,
    initialText: note,
    onSubmit: (text) => Promise.resolve(onSubmit(text)),
  });

  return (
    <ModalSheet
      title="Add a note"
      subtitle="It replaces earlier notes. Leave it blank to keep them."
      onShow={focus}
      onClose={submit}
      footer={<PixelButton label="Continue" onPress={submit} />}
    >
      <TextField
        {...fieldProps}
        // The return key adds a line.
        onSubmitEditing={undefined}
        label="Note"
        hint={hint}
        counterLimit={MAX_LENGTH.note}
        multiline
      />
    </ModalSheet>
  );
}
