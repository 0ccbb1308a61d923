import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE } from '@/constants/layout';
import { TONES } from '@/constants/theme';
import { ToneContext } from '@/contexts/theme-context';
import type { ProgressState } from '@/domain/documents';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

const CHECKED_VALUES = { not_started: false, in_progress: 'mixed', done: true } as const;

type StateCheckBoxProps = { state: ProgressState } & (
  { label: string; onPress: (() => void) | undefined } | { label?: undefined; onPress?: undefined }
);

/** Without `onPress` the box is decorative, and the text beside it must give the state. */
export function StateCheckBox({ state, label, onPress }: StateCheckBoxProps) {
  const styles = useStyles();
  const box = (
    <View style={[styles.box, styles[state]]}>
      {state === 'done' && <Icon name="check" color="onSuccess" />}
      {state === 'in_progress' && (
        <ToneContext value="yellow">
          <Icon name="more-horiz" size="sm" />
        </ToneContext>
      )}
    </View>
  );

  if (!onPress) return <View style={styles.target}>{box}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={CHECKED_VALUES[state]}
      onPress={() => onPress()}
      style={styles.target}
    >
      {box}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: SIZE.checkBox,
    height: SIZE.checkBox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH.regular,
  },
  not_started: { borderColor: colors.controlBorder, backgroundColor: colors.surface },
  in_progress: { borderColor: TONES.yellow.edge, backgroundColor: TONES.yellow.fill },
  done: { borderColor: colors.success, backgroundColor: colors.success },
}));
