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

/** The signed-in user's active memberships. The caller serializes `replace`. */
export class MembershipList {
  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    /** Null until the first server snapshot. */
    private memberships: readonly Membership[] | null,
  ) {}

  static async load(storage: KeyValueStorage, userId: string): Promise<MembershipList> {
    const key = getUserDataKey(userId, 'memberships');
    const { data } = storedMembershipsSchema.safeParse(
      parseStoredValue(await storage.getItem(key)),
    );
    return new MembershipList(storage, key, (data as Membership[] | undefined) ?? null);
  }

  getAll(): readonly Membership[] | null {
    return this.memberships;
  }

  find(sectionId: string): Membership | undefined {
    return this.memberships?.find((membership) => membership.sectionId === sectionId);
  }

  /** Returns whether the list changed. */
  async replace(memberships: readonly Membership[]): Promise<boolean> {
    const isUnchanged =
      this.memberships !== null &&
      replaceDocuments(this.memberships, memberships) === this.memberships;
    if (isUnchanged) return false;
    await this.storage.setItem(this.key, JSON.stringify(memberships));
    this.memberships = memberships;
    return true;
  }
}
