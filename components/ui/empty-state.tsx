import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/art/illustration';
import { SPACING } from '@/constants/layout';
import { useIsShortWindow } from '@/hooks/use-short-window';

import { AppText } from './app-text';
import { Column } from './column';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The actions, usually one `PixelButton`. */
  children?: ReactNode;
}

/** Centers itself in a `ScrollContent` or in a list's `ListEmptyComponent`. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const isCompact = useIsShortWindow();
  return (
    <Column gap={isCompact ? 'md' : 'xl'} style={[styles.container, !isCompact && styles.padding]}>
      <Illustration name={illustration} isCompact={isCompact} />
      <Column>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {!!children && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  padding: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
});
