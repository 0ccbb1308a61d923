import { z } from 'zod';

import type { Membership } from '@/domain/documents';

import { parseStoredValue, type KeyValueStorage } from './key-value-storage';
import { replaceDocuments } from './shards';
import { getUserDataKey } from './storage-keys';

const storedMembershipsSchema = z.array(
  z.looseObject({ id: z.string(), sectionId: z.string(), joinedAt: z.number() }),
);

/** A member who rejoins has a new `joinedAt`, and possibly another role and other data. */
export function isSameEnrollment(left: Membership, right: Membership | undefined): boolean {
  return left.sectionId === right?.sectionId && left.joinedAt === right.joinedAt;
}

/** The signed-in user's active memberships. The caller serializes `revoke` and `replace`. */
export class MembershipList {
  private memberships: readonly Membership[] | null;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private storedMemberships: readonly Membership[] | null,
  ) {
    this.memberships = storedMemberships;
  }

  static async load(storage: KeyValueStorage, userId: string): Promise<MembershipList> {
    const key = getUserDataKey(userId, 'memberships');
    const { data } = storedMembershipsSchema.safeParse(
      parseStoredValue(await storage.getItem(key)),
    );
    return new MembershipList(storage, key, (data as Membership[] | undefined) ?? null);
  }

  /** Returns null until the first server snapshot. */
  getAll(): readonly Membership[] | null {
    return this.memberships;
  }

  find(sectionId: string): Membership | undefined {
    return this.memberships?.find((membership) => membership.sectionId === sectionId);
  }

  /** Returns the stored memberships, revoked or not, that `serverMemberships` no longer has. */
  listEnded(serverMemberships: readonly Membership[]): Membership[] {
    return (this.storedMemberships ?? []).filter(
      (membership) => !serverMemberships.some((other) => isSameEnrollment(membership, other)),
    );
  }

  /** Ends access in memory only, so it succeeds on a full disk and an unfinished purge repeats. */
  revoke(sectionId: string): void {
    this.memberships =
      this.memberships?.filter((membership) => membership.sectionId !== sectionId) ?? null;
  }

  /** Returns whether the list changed. */
  async replace(memberships: readonly Membership[]): Promise<boolean> {
    const stored = this.storedMemberships;
    const isStored = stored !== null && replaceDocuments(stored, memberships) === stored;
    if (isStored && this.memberships === stored) return false;
    await this.storage.setItem(this.key, JSON.stringify(memberships));
    this.storedMemberships = memberships;
    this.memberships = memberships;
    return true;
  }
}
