import type { Mutex } from 'async-mutex';

import type { Membership, UserProfile } from '@/domain/documents';
import { SYNCED_COLLECTIONS } from '@/domain/sync-collections';
import type { RemoteDatabase } from '@/services/backend';
import type { LocalStore } from '@/services/storage/local-store';

import { createCollectionListener } from './collection-listener';
import { Subscription, type Listener, type SubscriptionHandle } from './subscription';

export interface PullerOptions {
  store: LocalStore;
  database: RemoteDatabase;
  storeProfile: (profile: Pick<UserProfile, 'displayName'>) => Promise<void>;
  serverEventQueue: Mutex;
  onStatusChanged: () => void;
  onPageStored: () => void;
}

/** Keeps one listener on each collection of each section that the user belongs to. */
export class Puller {
  private readonly membershipSubscription: SubscriptionHandle;
  private readonly profileSubscription: SubscriptionHandle;
  private readonly subscriptionsByEnrollment = new Map<string, SubscriptionHandle[]>();

  constructor(private readonly options: PullerOptions) {
    const { store, database, storeProfile } = options;
    this.membershipSubscription = this.createSubscription<Membership>({
      listen: database.listenToOwnMemberships,
      storeSnapshot: (memberships) => store.syncStore.storeMemberships(memberships),
    });
    this.profileSubscription = this.createSubscription<Pick<UserProfile, 'displayName'>>({
      listen: database.listenToProfile,
      storeSnapshot: async ([profile]) => profile && storeProfile(profile),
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
      this.subscriptionsByEnrollment.set(enrollment, this.createSectionSubscriptions(membership));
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

  private createSectionSubscriptions(membership: Membership): SubscriptionHandle[] {
    const { store, database, onPageStored } = this.options;
    const context = { store: store.syncStore, database, membership, onPageStored };
    return SYNCED_COLLECTIONS.map((collection) =>
      this.createSubscription(createCollectionListener(context, collection)),
    );
  }

  private createSubscription<Document>(listener: Listener<Document>): SubscriptionHandle {
    const { onStatusChanged, serverEventQueue } = this.options;
    return new Subscription({ ...listener, onStatusChanged }, serverEventQueue);
  }
}
