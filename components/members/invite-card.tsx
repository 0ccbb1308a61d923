import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/layout';
import { formatInviteCode } from '@/domain/invitation';

import { QrCode } from './qr-code';

interface InviteCardProps {
  title: string;
  code: string;
  link: string;
  timeLeftText: string;
}

/** What a coordinator holds up at a meeting. */
export function InviteCard({ title, code, link, timeLeftText }: InviteCardProps) {
  return (
    <Card tone="violet" style={styles.card}>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <QrCode text={link} label="QR code of the invite link" />
      <Column align="center">
        <AppText variant="code" selectable aria-label={`Code ${[...code].join(' ')}`}>
          {formatInviteCode(code)}
        </AppText>
        <Row gap="xs">
          <Icon name="schedule" size="sm" />
          <AppText variant="label">{timeLeftText}</AppText>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xl },
});
