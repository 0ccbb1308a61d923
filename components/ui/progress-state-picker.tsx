import type { Tone } from '@/constants/theme';
import { PROGRESS_STATES, type ProgressState } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';

import { ChoiceGroup } from './choice-group';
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
  const options = PROGRESS_STATES.map((state) => ({
    ...APPEARANCES[state],
    value: state,
    title: PROGRESS_STATE_LABELS[state],
    isDisabled: disabledStates?.includes(state),
  }));
  return <ChoiceGroup label="Progress" options={options} value={value} onChange={onChange} />;
}
