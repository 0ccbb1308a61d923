import { Banner } from '@/components/ui/banner';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

const VISIBLE_LINE_COUNT = 8;

/** A field for many pasted lines. Its error is above it, where a small screen still shows it. */
export function PasteField({ error, ...fieldProps }: TextFieldProps) {
  return (
    <>
      {!!error && <Banner tone="error" message={error} />}
      <TextField
        {...fieldProps}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoCorrect={false}
        spellCheck={false}
      />
    </>
  );
}
