import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/form-text-field';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { PixelButton } from '@/components/ui/pixel-button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmDiscard } from '@/hooks/use-discard-prompt';

const MAX_SINGLE_LINE_LENGTH = 60;

export interface TextEntry {
  title: string;
  subtitle?: string;
  field: { label: string; schema: z.ZodType<string, string>; maxLength: number };
  initialText?: string;
  submitLabel: string;
  /** Resolves true if `text` was saved. The field is then cleared and keeps the keyboard open. */
  onSubmit: (text: string) => Promise<boolean>;
  /** Shown under the field. */
  children?: ReactNode;
}

export function TextEntrySheet({
  title,
  subtitle,
  field,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
  children,
}: TextEntry & { onClose: () => void }) {
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit, reset, getValues } = useForm({
    resolver: zodResolver(z.object({ text: field.schema })),
    defaultValues: { text: initialText },
  });
  const submit = useAsyncAction(
    handleSubmit(async ({ text }) => {
      if (await onSubmit(text)) reset({ text: '' });
    }),
  );

  async function requestClose() {
    if (getValues('text').trim() === initialText || (await confirmDiscard())) onClose();
  }

  return (
    <ModalSheet
      title={title}
      subtitle={subtitle}
      onClose={() => void requestClose()}
      footer={<PixelButton label={submitLabel} onPress={() => void submit.run()} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={field.label}
        counterLimit={field.maxLength}
        autoFocus
        multiline={field.maxLength > MAX_SINGLE_LINE_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submit.run()}
      />
      {children}
    </ModalSheet>
  );
}
