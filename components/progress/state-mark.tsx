import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SIZE } from '@/constants/layout';
import type { ProgressState } from '@/domain/documents';

const ICONS = {
  not_started: { name: 'remove', color: 'textMuted', size: 'sm' },
  in_progress: { name: 'timelapse', color: 'primary', size: 'lg' },
  done: { name: 'check-circle', color: 'success', size: 'lg' },
} as const;

/** A read-only state. It has no box, so that it does not look like a control. */
export function StateMark({ state }: { state: ProgressState }) {
  return (
    <View style={styles.mark}>
      <Icon {...ICONS[state]} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { width: SIZE.touchTarget, alignItems: 'center' } });
