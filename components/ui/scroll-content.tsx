import { StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { FormScrollView } from './form-scroll-view';

/** The scrolling body of a screen, with its gutter, gaps and bottom inset. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps) {
  const paddingBottom = useBottomInset();
  return (
    <FormScrollView
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
