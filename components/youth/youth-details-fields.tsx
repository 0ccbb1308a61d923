import { Controller } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import { useToday } from '@/hooks/use-today';
import type { YouthForm } from '@/hooks/use-youth-form';

import { BirthDateField } from './birth-date-field';
import { PatrolField } from './patrol-field';

/** Autofill is off because it would offer the coordinator's own name. */
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

interface YouthDetailsFieldsProps {
  form: YouthForm;
  autoFocus?: boolean;
}

export function YouthDetailsFields({ form, autoFocus }: YouthDetailsFieldsProps) {
  const today = useToday();
  const { control, setFocus } = form;
  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="firstName"
        label="First name"
        autoFocus={autoFocus}
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="lastName"
        label="Last name"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <BirthDateField
            ref={field.ref}
            value={field.value}
            today={today}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <PatrolField control={control} />
    </>
  );
}
