import { MINUTE_MS } from '@/domain/dates';
import type { CollectionName, LocalDocument, Membership, UserProfile } from '@/domain/documents';
import { SYNCED_COLLECTIONS } from '@/domain/sync-collections';
import type { RemoteDatabase } from '@/services/backend';
import type { LocalStore } from '@/services/storage/local-store';

import { Subscription, type SubscriptionHandle, type SubscriptionStatus } from './subscription';

/** `syncedAt` is request time and not commit order, so each pull starts before the cursor. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

export interface PullerOptions {
  store: LocalStore;
  database: RemoteDatabase;
  storeProfile: (profile: Pick<UserProfile, 'displayName'>) => Promise<void>;
  onStatusChanged: (status: SubscriptionStatus) => void;
}

/** Keeps one listener on each collection of each section that the user belongs to. */
export class Puller {
  private readonly membershipSubscription: SubscriptionHandle;
  private readonly profileSubscription: SubscriptionHandle;
  private readonly subscriptionsByEnrollment = new Map<string, SubscriptionHandle[]>();

  constructor(private readonly options: PullerOptions) {
    const { store, database, storeProfile, onStatusChanged } = options;
    this.membershipSubscription = new Subscription<Membership>({
      listen: database.listenToOwnMemberships,
      storeSnapshot: (memberships) => store.storeMemberships(memberships),
      onStatusChanged,
    });
    this.profileSubscription = new Subscription<Pick<UserProfile, 'displayName'>>({
      listen: database.listenToProfile,
      storeSnapshot: async ([profile]) => profile && storeProfile(profile),
      onStatusChanged,
    });
  }

  /** Matches the listeners to the stored memberships, and restarts those that have failed. */
  start(): void {
    const membershipByEnrollment = new Map(
      this.options.store
        .getMemberships()
        ?.map((membership) => [`${membership.sectionId}/${membership.joinedAt}`, membership]),
    );
    for (const [enrollment, subscriptions] of this.subscriptionsByEnrollment) {
      if (membershipByEnrollment.has(enrollment)) continue;
      for (const subscription of subscriptions) subscription.stop();
      this.subscriptionsByEnrollment.delete(enrollment);
    }
    for (const [enrollment, membership] of membershipByEnrollment) {
      if (this.subscriptionsByEnrollment.has(enrollment)) continue;
      const subscriptions = SYNCED_COLLECTIONS.map((name) =>
        this.createSubscription(membership, name),
      );
      this.subscriptionsByEnrollment.set(enrollment, subscriptions);
    }
    for (const subscription of this.listSubscriptions()) subscription.start();
  }

  stop(): void {
    for (const subscription of this.listSubscriptions()) subscription.stop();
  }

  markWaiting(): void {
    for (const subscription of this.listSubscriptions()) subscription.markWaiting();
  }

  /** Returns whether any listener has a live connection to the server. */
  isConnected(): boolean {
    return this.listSubscriptions().some(({ status }) => status === 'current');
  }

  isCurrent(): boolean {
    return this.listSubscriptions().every(({ status }) => status === 'current');
  }

  private listSubscriptions(): SubscriptionHandle[] {
    const sectionSubscriptions = [...this.subscriptionsByEnrollment.values()].flat();
    return [this.membershipSubscription, this.profileSubscription, ...sectionSubscriptions];
  }

  private createSubscription(membership: Membership, collection: CollectionName) {
    const { store, database, onStatusChanged } = this.options;
    return new Subscription<LocalDocument>({
      listen: async (observer) => {
        const cursor = await store.readCursor(membership.sectionId, collection);
        const syncedAfter = cursor > 0 ? cursor - CURSOR_OVERLAP_MS : null;
        return database.listenToCollection({ membership, collection, syncedAfter }, observer);
      },
      storeSnapshot: (documents) => store.storeSnapshot(membership, collection, documents),
      onStatusChanged,
    });
  }
}
