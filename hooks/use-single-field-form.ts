import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/domain/errors';

import { useAsyncAction } from './use-async-action';

interface SingleFieldFormOptions {
  schema: z.ZodType<string, string>;
  /** A new value replaces the field's text. */
  initialText?: string;
  /** Receives the parsed text. If it rejects, the error shows beside the field and the text stays. */
  onSubmit: (text: string) => Promise<unknown>;
}

/** A form of one text field. Spread `fieldProps` onto a `TextField`. */
export function useSingleFieldForm({ schema, initialText = '', onSubmit }: SingleFieldFormOptions) {
  const { control, handleSubmit, setError, setFocus, reset } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: initialText },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const { run, isRunning } = useAsyncAction(
    handleSubmit(({ text }) =>
      onSubmit(text).catch((error: unknown) =>
        setError('text', { message: getErrorMessage(error) }),
      ),
    ),
  );
  const submit = () => run();

  return {
    submit,
    reset: () => reset(),
    focus: () => setFocus('text'),
    isSubmitting: isRunning,
    isDirty: fieldState.isDirty,
    fieldProps: {
      ref: field.ref,
      value: field.value,
      error: fieldState.error?.message,
      onChangeText: (text: string) => field.onChange(text),
      onBlur: field.onBlur,
      onSubmitEditing: submit,
    },
  };
}
