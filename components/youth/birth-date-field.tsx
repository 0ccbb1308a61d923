import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { Field } from '@/components/ui/field';
import { useInputStyles } from '@/components/ui/input-styles';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/layout';
import { getAge } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';
import { formatCount } from '@/domain/text';
import { joinDateParts, type DateParts } from '@/domain/youth-form';
import { useTheme } from '@/hooks/use-theme';
import { getDatePartOrder } from '@/utils/date-part-order';
import { formatLongDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-name';

type DatePart = keyof DateParts;

const PART_ORDER = getDatePartOrder();

/** `completePattern` matches text that no further digit can extend. */
const PARTS = {
  day: { label: 'Day', placeholder: 'DD', completePattern: /^([4-9]|\d\d)$/ },
  month: { label: 'Month', placeholder: 'MM', completePattern: /^([2-9]|\d\d)$/ },
  year: { label: 'Year', placeholder: 'YYYY', completePattern: /^\d{4}$/ },
};

interface BirthDateFieldProps {
  value: DateParts;
  today: IsoDate;
  error?: string;
  onChange: (value: DateParts) => void;
  ref?: Ref<{ focus: () => void }>;
}

function describeBirthDate(date: IsoDate | null, today: IsoDate): string | undefined {
  if (!date || date > today) return undefined;
  return joinDetails([formatLongDate(date), `${formatCount(getAge(date, today), 'year')} old`]);
}

/** Typed on the number pad, because a calendar takes many taps to reach a date years ago. */
export function BirthDateField({ value, today, error, onChange, ref }: BirthDateFieldProps) {
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [focusedPart, setFocusedPart] = useState<DatePart | null>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputs.current[0]?.focus() }), []);

  function changePart(part: DatePart, index: number, text: string) {
    const digits = text.replace(/\D/g, '');
    onChange({ ...value, [part]: digits });
    if (PARTS[part].completePattern.test(digits)) inputs.current[index + 1]?.focus();
  }

  return (
    <Field label="Birth date" error={error} hint={describeBirthDate(joinDateParts(value), today)}>
      <Row>
        {PART_ORDER.map((part, index) => (
          <Column key={part} gap="xxs" style={part === 'year' ? styles.widePart : styles.part}>
            <AppText aria-hidden variant="caption" color="textMuted" style={styles.label}>
              {PARTS[part].label}
            </AppText>
            <TextInput
              ref={(input) => {
                inputs.current[index] = input;
              }}
              aria-label={`Birth ${part}`}
              accessibilityHint={error}
              inputMode="numeric"
              selectTextOnFocus
              maxLength={PARTS[part].placeholder.length}
              placeholder={PARTS[part].placeholder}
              placeholderTextColor={colors.textMuted}
              keyboardAppearance={scheme}
              cursorColor={colors.primary}
              value={value[part]}
              onChangeText={(text) => changePart(part, index, text)}
              onFocus={() => setFocusedPart(part)}
              onBlur={() => setFocusedPart((current) => (current === part ? null : current))}
              style={[
                inputStyles.box,
                inputStyles.text,
                focusedPart === part && inputStyles.focusedBox,
                !!error && inputStyles.invalidBox,
              ]}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  part: { flex: 2 },
  widePart: { flex: 3 },
  label: { paddingHorizontal: SPACING.xxs },
});
