import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

export const feedRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
