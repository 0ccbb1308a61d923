import { toIsoDate } from './dates';
import type { EpochMs, InviteCode, Youth } from './documents';
import { isInviteCodeOpen } from './invite-code';
import {
  listLeaderFollowUps,
  listYouthAccess,
  type LeaderFollowUp,
  type YouthAccess,
} from './members';
import type { SectionView } from './section-view';

export type MemberItem = { key: string } & (
  | { type: 'leader'; followUp: LeaderFollowUp }
  | { type: 'code'; inviteCode: InviteCode; youth: Youth | undefined }
  | { type: 'youth'; access: YouthAccess }
);

interface MemberGroup {
  key: string;
  title: string;
  data: MemberItem[];
}

function toYouthItem(access: YouthAccess): MemberItem {
  return { key: access.youth.id, type: 'youth', access };
}

/** Returns the non-empty groups of the Members screen. The newest open code comes first. */
export function listMemberGroups(
  view: SectionView,
  inviteCodes: readonly InviteCode[],
  now: EpochMs,
): MemberGroup[] {
  const openCodes = inviteCodes
    .filter((inviteCode) => isInviteCodeOpen(inviteCode, now))
    .sort((left, right) => right.createdAt - left.createdAt);
  const youthAccess = listYouthAccess(view, openCodes);
  const activeYouth = youthAccess.filter(({ youth }) => !youth.archived);
  const joinedCount = activeYouth.filter(({ members }) => members.length > 0).length;

  const groups: MemberGroup[] = [
    {
      key: 'leaders',
      title: 'Leaders',
      data: listLeaderFollowUps(view, toIsoDate(now)).map((followUp) => ({
        key: followUp.member.id,
        type: 'leader',
        followUp,
      })),
    },
    {
      key: 'archived',
      title: 'Archived youth',
      data: youthAccess.filter(({ youth }) => youth.archived).map(toYouthItem),
    },
    {
      key: 'codes',
      title: 'Open codes',
      data: openCodes.map((inviteCode) => ({
        key: inviteCode.id,
        type: 'code',
        inviteCode,
        youth: view.youth.find(({ id }) => id === inviteCode.youthId),
      })),
    },
    {
      key: 'youth',
      title: `Youth · ${joinedCount} of ${activeYouth.length} joined`,
      data: activeYouth.map(toYouthItem),
    },
  ];
  return groups.filter(({ data }) => data.length > 0);
}
