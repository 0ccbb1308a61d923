import * as Linking from 'expo-linking';

import { ConnectionNotice } from '@/components/sync/connection-notice';
import { Footer } from '@/components/ui/footer';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { PixelButton } from '@/components/ui/pixel-button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { toIsoDate } from '@/domain/dates';
import type { EpochMs, Youth } from '@/domain/documents';
import { formatInvitation, formatTimeLeft, getInviteLinkPath } from '@/domain/invitation';
import { getFullName } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { useShare } from '@/hooks/use-share';
import { formatLongDate } from '@/utils/format-date';

import { InviteCard } from './invite-card';

interface OpenInvitationProps {
  code: string;
  expiresAt: EpochMs;
  /** Undefined for a leader's code. */
  youth: Youth | undefined;
  now: EpochMs;
}

export function OpenInvitation({ code, expiresAt, youth, now }: OpenInvitationProps) {
  const { section } = useSection();
  const { share, isSharing } = useShare();
  const link = Linking.createURL(getInviteLinkPath(code));
  const invitationText = formatInvitation({
    sectionName: section.name,
    youthFirstName: youth?.firstName ?? null,
    code,
    link,
    expiryDateText: formatLongDate(toIsoDate(expiresAt)),
  });

  return (
    <>
      <ScrollContent>
        <ConnectionNotice message="Joining with this code, or revoking it, needs a connection." />
        <InviteCard
          title={youth ? `For ${getFullName(youth)}` : 'For a leader'}
          code={code}
          link={link}
          timeLeftText={formatTimeLeft(expiresAt, now)}
        />
        <ListCard>
          <ListRow
            icon="qr-code-scanner"
            title="Scan it or type it"
            subtitle="They install Trailmark, then point their camera here or choose “Join with a code”."
          />
          <ListRow
            icon="lock-outline"
            title="It admits one person"
            subtitle={
              youth
                ? `They can read ${youth.firstName}’s map and its notes, and no one else’s.`
                : 'They can see every youth and record progress, so send it to them alone.'
            }
          />
        </ListCard>
      </ScrollContent>
      <Footer>
        <PixelButton
          label="Share invite"
          icon="share"
          isBusy={isSharing}
          onPress={() => share((files) => files.shareText(invitationText))}
        />
      </Footer>
    </>
  );
}
