import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { PROGRESS_STATES, type ProgressState } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';

import { ChoiceCard } from './choice-card';
import type { IconName } from './icon';

const APPEARANCES: Record<ProgressState, { icon: IconName; tone: Tone }> = {
  not_started: { icon: 'panorama-fish-eye', tone: 'violet' },
  in_progress: { icon: 'more-horiz', tone: 'yellow' },
  done: { icon: 'check-circle', tone: 'green' },
};

interface ProgressStatePickerProps {
  value: ProgressState;
  onChange: (state: ProgressState) => void;
  disabledStates?: readonly ProgressState[];
}

export function ProgressStatePicker({ value, onChange, disabledStates }: ProgressStatePickerProps) {
  const isCompact = useWindowDimensions().fontScale <= MAX_FONT_SCALE.compact;
  return (
    <View
      role="radiogroup"
      aria-label="Progress"
      style={{ flexDirection: isCompact ? 'row' : 'column', gap: SPACING.sm }}
    >
      {PROGRESS_STATES.map((state) => (
        <ChoiceCard
          key={state}
          {...APPEARANCES[state]}
          title={PROGRESS_STATE_LABELS[state]}
          isCompact={isCompact}
          isSelected={state === value}
          isDisabled={disabledStates?.includes(state)}
          onPress={() => onChange(state)}
        />
      ))}
    </View>
  );
}
