import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { ChoiceCard } from './choice-card';
import type { IconName } from './icon';

interface ChoiceOption<Value> {
  value: Value;
  title: string;
  icon: IconName;
  tone?: Tone;
  isDisabled?: boolean;
}

interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio cards in a row, or in a column once large text no longer fits them side by side. */
export function ChoiceGroup<Value extends string>({
  label,
  options,
  value: selectedValue,
  onChange,
}: ChoiceGroupProps<Value>) {
  const isCompact = useWindowDimensions().fontScale <= MAX_FONT_SCALE.compact;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{ flexDirection: isCompact ? 'row' : 'column', gap: SPACING.sm }}
    >
      {options.map(({ value, ...cardProps }) => (
        <ChoiceCard
          key={value}
          {...cardProps}
          isCompact={isCompact}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
