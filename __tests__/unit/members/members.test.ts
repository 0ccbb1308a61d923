import { TestSection } from '@/__tests__/support/test-section';
import { recordProgress } from '@/domain/commands/record-progress';
import { addDaysToDate, DAY_MS, toIsoDate } from '@/domain/dates';
import { listMemberGroups } from '@/domain/member-groups';
import { listAdults, listLeaderFollowUps } from '@/domain/members';

/** Returns leader A's follow-up `dayCount` days after their only record. */
function getFollowUpAfter(dayCount, viewFields = {}) {
  const section = new TestSection();
  const target = { youthId: section.addYouth(), requirementId: section.getRequirementId('Knots') };
  section.save(recordProgress(target, { state: 'done' }), 'A');
  const today = addDaysToDate(toIsoDate(section.now), dayCount);
  return listLeaderFollowUps({ ...section.getView(), ...viewFields }, today).find(
    ({ member }) => member.userId === 'A',
  );
}

test('the coordinator is listed first, and removed members and youth are left out', () => {
  const members = new TestSection()
    .getView()
    .members.map((member) => (member.userId === 'B' ? { ...member, status: 'removed' } : member));

  expect(listAdults({ members }).map(({ userId }) => userId)).toEqual(['C', 'A']);
});

test.each([
  [14, false],
  [15, true],
])('%d days after the last record, isOverdue is %s by default', (dayCount, isOverdue) => {
  expect(getFollowUpAfter(dayCount)).toMatchObject({ daysSinceLastRecord: dayCount, isOverdue });
});

test("overdue follows the viewer's reminder interval", () => {
  expect(getFollowUpAfter(4, { reminderSetting: { intervalDays: 3 } }).isOverdue).toBe(true);
});

test('a leader who has just joined has no record and is not overdue', () => {
  const section = new TestSection();
  const view = section.getView();
  const members = [{ ...view.members[0], joinedAt: section.now - DAY_MS }];

  expect(listLeaderFollowUps({ ...view, members }, toIsoDate(section.now))).toMatchObject([
    { daysSinceLastRecord: null, isOverdue: false },
  ]);
});

test('expired, revoked and used codes are not listed as open', () => {
  const section = new TestSection();
  const { now } = section;
  const openCode = { youthId: null, expiresAt: now + 1, revoked: false, redeemedByUserId: null };
  const inviteCodes = [
    { ...openCode, id: 'open' },
    { ...openCode, id: 'expired', expiresAt: now },
    { ...openCode, id: 'revoked', revoked: true },
    { ...openCode, id: 'used', redeemedByUserId: 'A' },
  ];

  const groups = listMemberGroups(section.getView(), inviteCodes, now);

  expect(groups.find(({ key }) => key === 'codes').data).toMatchObject([{ key: 'open' }]);
});
