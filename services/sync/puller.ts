import type { Mutex } from 'async-mutex';

import type { CollectionName, Membership, UserProfile } from '@/domain/documents';
import { SYNCED_COLLECTIONS } from '@/domain/sync-collections';
import type { RemoteDatabase } from '@/services/backend';
import type { LocalStore } from '@/services/storage/local-store';

import { createCollectionListener } from './collection-listener';
import { Subscription, type Listener, type SubscriptionHandle } from './subscription';

export interface PullerOptions {
  store: LocalStore;
  database: RemoteDatabase;
  /** Receives undefined when the server has no profile. */
  storeProfile: (profile: Pick<UserProfile, 'displayName'> | undefined) => Promise<void>;
  serverEventQueue: Mutex;
  onStatusChanged: () => void;
  onPageStored: () => void;
  hasWritesInFlight: (sectionId: string, collection: CollectionName) => boolean;
  isPaused: (sectionId: string, collection: CollectionName) => boolean;
}

interface SectionSubscription {
  subscription: SubscriptionHandle;
  isPaused: () => boolean;
}

/** Keeps one listener on each collection of each section that the user belongs to. */
export class Puller {
  private readonly membershipSubscription: SubscriptionHandle;
  private readonly profileSubscription: SubscriptionHandle;
  private readonly subscriptionsByEnrollment = new Map<string, SectionSubscription[]>();

  constructor(private readonly options: PullerOptions) {
    const { store, database, storeProfile } = options;
    this.membershipSubscription = this.createSubscription<Membership>({
      listen: database.listenToOwnMemberships,
      storeSnapshot: (memberships) => store.syncStore.storeMemberships(memberships),
    });
    this.profileSubscription = this.createSubscription<Pick<UserProfile, 'displayName'>>({
      listen: database.listenToProfile,
      storeSnapshot: ([profile]) => storeProfile(profile),
    });
  }

  /** Matches the listeners to the stored memberships and `isPaused`, and restarts those that have failed. */
  start(): void {
    const membershipByEnrollment = new Map(
      this.options.store
        .getMemberships()
        ?.map((membership) => [`${membership.sectionId}/${membership.joinedAt}`, membership]),
    );
    for (const [enrollment, subscriptions] of this.subscriptionsByEnrollment) {
      if (membershipByEnrollment.has(enrollment)) continue;
      for (const { subscription } of subscriptions) subscription.stop();
      this.subscriptionsByEnrollment.delete(enrollment);
    }
    for (const [enrollment, membership] of membershipByEnrollment) {
      if (this.subscriptionsByEnrollment.has(enrollment)) continue;
      this.subscriptionsByEnrollment.set(enrollment, this.createSectionSubscriptions(membership));
    }
    this.membershipSubscription.start();
    this.profileSubscription.start();
    for (const { subscription, isPaused } of this.listSectionSubscriptions()) {
      if (isPaused()) subscription.stop();
      else subscription.start();
    }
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

  private listSectionSubscriptions(): SectionSubscription[] {
    return [...this.subscriptionsByEnrollment.values()].flat();
  }

  private listSubscriptions(): SubscriptionHandle[] {
    const sectionSubscriptions = this.listSectionSubscriptions().map((item) => item.subscription);
    return [this.membershipSubscription, this.profileSubscription, ...sectionSubscriptions];
  }

  private createSectionSubscriptions(membership: Membership): SectionSubscription[] {
    const { store, database, onPageStored, hasWritesInFlight, isPaused } = this.options;
    const context = {
      store: store.syncStore,
      database,
      membership,
      onPageStored,
      hasWritesInFlight,
    };
    return SYNCED_COLLECTIONS.map((collection) => ({
      subscription: this.createSubscription(createCollectionListener(context, collection), () =>
        this.reloadMemberships(),
      ),
      isPaused: () => isPaused(membership.sectionId, collection),
    }));
  }

  /** A removal can end a section's listener without a snapshot of the changed membership. */
  private reloadMemberships(): void {
    this.membershipSubscription.stop();
    this.membershipSubscription.start();
  }

  private createSubscription<Document>(
    listener: Listener<Document>,
    onFailed?: () => void,
  ): SubscriptionHandle {
    const onStatusChanged = (status: SubscriptionHandle['status']) => {
      if (status === 'failed') onFailed?.();
      this.options.onStatusChanged();
    };
    return new Subscription({ ...listener, onStatusChanged }, this.options.serverEventQueue);
  }
}
