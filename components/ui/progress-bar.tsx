import { View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 100. `null` draws an empty bar, for a rank without requirements. */
  percent: number | null;
  color?: 'primary' | 'progressGreen' | 'progressGold';
  /** Exposes the bar to screen readers. Omit it where text beside the bar gives the figure. */
  label?: string;
}

export function ProgressBar({ percent, color = 'primary', label }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const value = percent ?? 0;
  return (
    <View
      role="progressbar"
      accessible={!!label}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value)}
      style={styles.track}
    >
      <View style={{ width: `${value}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: SIZE.progressBar,
    overflow: 'hidden',
    borderRadius: RADIUS.xs,
    backgroundColor: colors.primarySoft,
  },
}));
