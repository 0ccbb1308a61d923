import type { ReactNode } from 'react';
import type { z } from 'zod';

import { ModalSheet } from '@/components/ui/modal-sheet';
import { PixelButton } from '@/components/ui/pixel-button';
import { TextField } from '@/components/ui/text-field';
import { useGuardedClose } from '@/hooks/use-discard-prompt';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';

export interface TextEntry {
  title: string;
  subtitle?: string;
  field: {
    label: string;
    schema: z.ZodType<string, string>;
    maxLength: number;
    isMultiline?: boolean;
  };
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
  initialText,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: TextEntry & { onClose: () => void }) {
  const form = useSingleFieldForm({
    schema: field.schema,
    initialText,
    onSubmit: async (text) => {
      if (await onSubmit(text)) form.reset();
    },
  });

  const requestClose = useGuardedClose(form.isDirty, onClose);

  return (
    <ModalSheet
      title={title}
      subtitle={subtitle}
      onShow={form.focus}
      onClose={requestClose}
      footer={<PixelButton label={submitLabel} onPress={form.submit} />}
    >
      <TextField
        {...form.fieldProps}
        label={field.label}
        counterLimit={field.maxLength}
        multiline={field.isMultiline}
        returnKeyType="done"
        submitBehavior="submit"
      />
      {children}
    </ModalSheet>
  );
}
