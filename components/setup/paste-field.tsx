import { TextField, type TextFieldProps } from '@/components/ui/text-field';

const VISIBLE_LINE_COUNT = 8;

/** A field for many pasted lines. It scrolls, so that its error stays in view. */
export function PasteField(props: TextFieldProps) {
  return (
    <TextField
      {...props}
      multiline
      numberOfLines={VISIBLE_LINE_COUNT}
      autoCorrect={false}
      spellCheck={false}
    />
  );
}
