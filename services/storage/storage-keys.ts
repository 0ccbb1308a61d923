export const FORMAT_VERSION_KEY = 'trailmark/formatVersion';
export const USER_KEY = 'trailmark/user';
export const PREFERENCES_KEY = 'trailmark/preferences';

/** Everything under this prefix can be pulled again, and is purged when the sign-in ends. */
export const DATA_PREFIX = 'trailmark/data/';

export function getOutboxPrefix(userId: string): string {
  return `trailmark/outbox/${userId}/`;
}

export function getUserDataKey(userId: string, name: string): string {
  return `${DATA_PREFIX}${userId}/${name}`;
}

export function getAllSectionsPrefix(userId: string): string {
  return getUserDataKey(userId, 'sections/');
}

export function getSectionPrefix(userId: string, sectionId: string): string {
  return `${getAllSectionsPrefix(userId)}${sectionId}/`;
}
