import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import { ConnectionNotice } from '@/components/sync/connection-notice';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { PixelButton } from '@/components/ui/pixel-button';
import { TextField } from '@/components/ui/text-field';
import { useGuardedClose } from '@/hooks/use-discard-prompt';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';
import { useToast } from '@/hooks/use-toast';

interface RenameSheetProps extends Pick<TextInputProps, 'autoComplete'> {
  title: string;
  label: string;
  name: string;
  schema: z.ZodType<string, string>;
  onRename: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits a name that the server stores. */
export function RenameSheet({
  title,
  name,
  schema,
  onRename,
  onClose,
  ...textFieldProps
}: RenameSheetProps) {
  const showToast = useToast();
  const form = useSingleFieldForm({
    schema,
    initialText: name,
    onSubmit: async (newName) => {
      if (newName !== name) {
        await onRename(newName);
        showToast({ message: 'Name saved' });
      }
      onClose();
    },
  });

  const requestClose = useGuardedClose(form.isDirty, onClose);

  return (
    <ModalSheet
      title={title}
      onShow={form.focus}
      onClose={requestClose}
      footer={<PixelButton label="Save" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <ConnectionNotice message="Changing a name needs a connection." />
      <TextField
        {...textFieldProps}
        {...form.fieldProps}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </ModalSheet>
  );
}
