import type { UserProfile } from '@/domain/documents';

export const SAMPLE_ACCOUNTS = {
  coordinator: { displayName: 'Maya Okafor', description: 'Coordinator, and a pack leader' },
  leader: { displayName: 'Sam Whitfield', description: 'Troop leader' },
  overdueLeader: { displayName: 'Priya Nair', description: 'Troop leader, overdue' },
  packCoordinator: { displayName: 'Daniel Kowalski', description: 'Pack coordinator' },
  youth: { displayName: 'Amara Diallo', description: 'Youth' },
  newUser: { displayName: '', description: 'No name and no section yet' },
};

export type AccountName = keyof typeof SAMPLE_ACCOUNTS;
export type Accounts = Record<AccountName, UserProfile>;

export const ACCOUNT_NAMES = Object.keys(SAMPLE_ACCOUNTS) as AccountName[];

/** `copyId` makes the address unique to one copy of the sample data. */
export function getAccountEmail(accountName: AccountName, copyId: string): string {
  return `${accountName.toLowerCase()}@${copyId}.trailmark.test`;
}

/** The `copyId` of the sample data that `npm run dev` seeds. */
export const DEV_COPY_ID = 'dev';
