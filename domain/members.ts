import { groupBy } from './collections';
import { countDaysBetween, toIsoDate } from './dates';
import type { InviteCode, IsoDate, Membership, Youth } from './documents';
import { getIntervalDays } from './plan/follow-up';
import { findLastRecordAt, type SectionView } from './section-view';
import { compareText } from './text';

type SectionMembers = Pick<SectionView, 'members'>;

export interface LeaderFollowUp {
  member: Membership;
  /** Calendar days since the member's last record; null if they have none. */
  daysSinceLastRecord: number | null;
  isOverdue: boolean;
}

export interface YouthAccess {
  youth: Youth;
  /** The accounts that can see this youth's map, such as the youth's and a parent's. */
  members: readonly Membership[];
  openCode: InviteCode | null;
}

function listActiveMembers({ members }: SectionMembers): Membership[] {
  return members
    .filter(({ status }) => status === 'active')
    .sort((left, right) => compareText(left.displayName, right.displayName));
}

/** Returns the active members whose role is `leader`, sorted by name. */
export function listLeaders(view: SectionMembers): Membership[] {
  return listActiveMembers(view).filter(({ role }) => role === 'leader');
}

/** Returns the coordinator, then the leaders. */
export function listAdults(view: SectionMembers): Membership[] {
  const coordinators = listActiveMembers(view).filter(({ role }) => role === 'coordinator');
  return [...coordinators, ...listLeaders(view)];
}

/** Overdue is longer than the viewer's reminder interval, counted from `joinedAt` at the earliest. */
export function listLeaderFollowUps(view: SectionView, today: IsoDate): LeaderFollowUp[] {
  const intervalDays = getIntervalDays(view);
  const countDaysSince = (time: number) => Math.max(0, countDaysBetween(toIsoDate(time), today));

  return listAdults(view).map((member) => {
    const lastRecordAt = findLastRecordAt(view, member.userId);
    return {
      member,
      daysSinceLastRecord: lastRecordAt === null ? null : countDaysSince(lastRecordAt),
      isOverdue: countDaysSince(Math.max(member.joinedAt, lastRecordAt ?? 0)) > intervalDays,
    };
  });
}

/** Lists every active youth, and each archived youth whose map an account can still open. */
export function listYouthAccess(
  view: SectionView,
  openCodes: readonly InviteCode[],
): YouthAccess[] {
  const membersByYouthId = groupBy(listActiveMembers(view), ({ youthId }) => youthId);
  return view.allYouth
    .map(({ youth }) => ({
      youth,
      members: membersByYouthId.get(youth.id) ?? [],
      openCode: openCodes.find(({ youthId }) => youthId === youth.id) ?? null,
    }))
    .filter(({ youth, members }) => !youth.archived || members.length > 0);
}
