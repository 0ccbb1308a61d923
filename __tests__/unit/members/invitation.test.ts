import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/dates';
import {
  findLinkedInviteCode,
  findPastedInviteCode,
  formatInvitation,
  formatTimeLeft,
} from '@/domain/invitation';

test.each([
  ['trailmark://join/ABCD2345', 'ABCD2345'],
  ['trailmark://join/abcd2345?from=chat', 'ABCD2345'],
  ['exp://192.168.1.20:8081/--/join/ABCD2345', 'ABCD2345'],
  ['trailmark://join/ABCD234', null],
  ['trailmark://join/ABCD23456', null],
  ['trailmark://settings', null],
  ['ABCD2345', null],
])('the linked code in %j is %j', (text, expectedCode) => {
  expect(findLinkedInviteCode(text)).toBe(expectedCode);
});

test.each([
  ['Hi! code is G4C8-6NT2 see you', 'G4C86NT2'],
  ['g4c8–6nt2, valid next-week for 2027-2028', 'G4C86NT2'],
  ['G4C8-6NT2, I repeat: G4C8-6NT2', 'G4C86NT2'],
  ['Not G4C8-6NT2 but trailmark://join/ABCD2345', 'ABCD2345'],
  ['G4C8-6NT2 or ABCD-2345', null],
  ['G4C8-6NT2X', null],
  ['G4C8-6NT', null],
])('the pasted code in %j is %j', (text, expectedCode) => {
  expect(findPastedInviteCode(text)).toBe(expectedCode);
});

test('an invitation keeps its code when a one-line field drops the line breaks', () => {
  const invitation = formatInvitation({
    sectionName: '1st Lakeside Troop',
    youthFirstName: 'Amara',
    code: 'ABCD2345',
    link: 'trailmark://join/ABCD2345',
    expiryDateText: 'January 18, 2027',
  });

  expect(findLinkedInviteCode(invitation.replaceAll('\n', ''))).toBe('ABCD2345');
});

test.each([
  [7 * DAY_MS - MINUTE_MS, '7 days left'],
  [DAY_MS, '1 day left'],
  [DAY_MS - MINUTE_MS, '23 hours left'],
  [HOUR_MS, '1 hour left'],
  [HOUR_MS - 1, 'Less than an hour left'],
])('%d ms before expiry reads %j', (remainingMs, expectedText) => {
  expect(formatTimeLeft(remainingMs, 0)).toBe(expectedText);
});
