import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { TONES, type Tone } from '@/constants/theme';
import { ToneContext } from '@/contexts/theme-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { Column } from './column';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { TextButton } from './text-button';

const APPEARANCES = {
  info: { tone: 'violet', icon: 'info-outline' },
  success: { tone: 'green', icon: 'check-circle' },
  warning: { tone: 'orange', icon: 'warning-amber' },
  error: { tone: 'red', icon: 'error-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

interface BannerProps {
  message: string;
  tone?: keyof typeof APPEARANCES;
  title?: string;
  icon?: IconName;
  /** A short bold status after the message, such as "3 pending". */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'info', title, icon, detail, action }: BannerProps) {
  const appearance = APPEARANCES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Row
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'off' : 'polite'}
      gap="xxs"
      justify="flex-end"
      isWrapping
      style={[styles.banner, { backgroundColor: TONES[appearance.tone].fill }]}
    >
      <ToneContext value={appearance.tone}>
        <Row style={styles.content}>
          <Icon name={icon ?? appearance.icon} size="sm" />
          <Column gap="xxs" isFlexible>
            {!!title && <AppText variant="label">{title}</AppText>}
            <AppText variant="caption">{message}</AppText>
          </Column>
          {!!detail && <AppText variant="label">{detail}</AppText>}
        </Row>
        {action && <TextButton {...action} />}
      </ToneContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  // An action wider than the remaining 35% wraps onto its own line.
  content: { flexGrow: 1, flexBasis: '65%', paddingVertical: SPACING.sm },
});
