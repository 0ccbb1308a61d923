import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { Column } from './column';
import { Icon } from './icon';
import { Row } from './row';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

interface FieldFrameProps extends FieldProps {
  counter?: string;
  children: ReactNode;
}

/** Puts a label above any form control, and its error, hint and counter below. */
export function Field({ label, error, hint, counter, children }: FieldFrameProps) {
  useAnnouncement(error);

  return (
    <Column gap="xs">
      <AppText variant="label" style={styles.inset}>
        {label}
      </AppText>
      {children}
      {!!error && (
        <Row gap="xs" align="flex-start">
          <Icon name="error-outline" size="sm" color="danger" />
          <AppText role="alert" variant="caption" color="danger">
            {error}
          </AppText>
        </Row>
      )}
      {!!(hint ?? counter) && (
        <Row align="flex-start" style={styles.inset}>
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {hint}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {counter}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xxs },
  hint: { flex: 1 },
});
