import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { EpochMs, InviteCode, Youth } from '@/domain/documents';
import { formatInviteCode, formatTimeLeft } from '@/domain/invitation';
import { getFullName } from '@/domain/text';
import { joinDetails } from '@/utils/format-name';

interface InviteCodeRowProps {
  inviteCode: InviteCode;
  /** Undefined for a leader's code. */
  youth: Youth | undefined;
  now: EpochMs;
  onPress: () => void;
}

export function InviteCodeRow({ inviteCode, youth, now, onPress }: InviteCodeRowProps) {
  return (
    <ListRow
      leading={<IconTile icon="qr-code" tone="violet" />}
      title={youth ? `For ${getFullName(youth)}` : 'For a leader'}
      subtitle={joinDetails([
        formatInviteCode(inviteCode.id),
        youth?.archived ? 'Off while archived' : formatTimeLeft(inviteCode.expiresAt, now),
      ])}
      onPress={onPress}
    />
  );
}
