import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';

interface GroupLabelProps {
  children: string;
  /** Adds the vertical spacing that a section header needs in a list without gaps. */
  isListHeader?: boolean;
}

export function GroupLabel({ children, isListHeader }: GroupLabelProps) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textMuted"
      style={[styles.label, isListHeader && styles.listHeader]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xxs },
  listHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
