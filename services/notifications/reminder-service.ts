import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { IsoDate, Membership } from '@/domain/documents';
import { createDevicePlan, getDeviceReminderState } from '@/domain/reminders/device-plan';
import { getReminderId } from '@/domain/reminders/next-reminder';
import type { PushMessage } from '@/domain/reminders/push-gateway';
import type { SectionView } from '@/domain/section-view';
import type { RemoteDatabase } from '@/services/backend';
import type { Dependencies } from '@/services/dependencies';
import type { Unsubscribe } from '@/services/emitter';
import type { LocalStore } from '@/services/storage/local-store';
import type { SyncEngine } from '@/services/sync/sync-engine';
import { Timer } from '@/services/timer';

import type { DeliveryLog } from './delivery-log';
import { LocalSchedule } from './local-schedule';
import type { NotificationPermission } from './notifier';
import { reportTimeZone } from './time-zone-reporter';

/** Events within this time share one refresh, which runs after the save that caused it has rendered. */
const REFRESH_DELAY_MS = 1_000;
const RETRY_DELAY_MS = 10_000;

interface ReminderServiceOptions {
  dependencies: Dependencies;
  userId: string;
  store: LocalStore;
  database: RemoteDatabase;
  sync: SyncEngine;
  deliveryLog: DeliveryLog;
}

interface ReminderServiceState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Keyed by section id, as of the last refresh. */
  lastNotifiedDates: Record<string, IsoDate | null>;
}

/** Keeps the signed-in user's local notifications, and the server's time zone for them, current. */
export class ReminderService {
  readonly state = createStore<ReminderServiceState>(() => ({
    permission: null,
    lastNotifiedDates: {},
  }));

  private readonly scheduleMutex = new Mutex();
  private readonly reportMutex = new Mutex();
  private readonly refreshTimer = new Timer(() => this.startRefresh());
  private readonly retryTimer = new Timer(() => this.startRefresh());
  private readonly schedule: LocalSchedule;
  private readonly subscriptions: Unsubscribe[];
  private unregisterPush: Unsubscribe | null = null;
  private isClosed = false;

  constructor(private readonly options: ReminderServiceOptions) {
    const { dependencies, userId, store, database, sync } = options;
    const pushReceiver = dependencies.createPushReceiver(database);
    this.schedule = new LocalSchedule(dependencies.notifier);
    this.subscriptions = [
      store.events.subscribe(() => this.refreshTimer.start(REFRESH_DELAY_MS)),
      sync.status.subscribe(({ connection }) => {
        if (connection !== 'online') return;
        this.unregisterPush ??= pushReceiver.register(userId);
        this.refreshTimer.start(REFRESH_DELAY_MS);
      }),
      pushReceiver.onReceive((message) => this.startRefresh(message)),
      dependencies.onForeground(() => this.startRefresh()),
    ];
    this.refreshTimer.start(REFRESH_DELAY_MS);
  }

  async requestPermission(): Promise<void> {
    await this.options.dependencies.notifier.requestPermission();
    await this.updateNotifications();
  }

  /** `message` is presented only if this device also finds that day's reminder due. */
  async refresh(message?: PushMessage): Promise<void> {
    this.refreshTimer.cancel();
    await this.updateNotifications(message);
    await this.updateServerSettings();
  }

  /** Waits for the update in progress. The scheduled notifications stay. */
  close(): Promise<void> {
    this.isClosed = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.unregisterPush?.();
    this.refreshTimer.cancel();
    this.retryTimer.cancel();
    return this.scheduleMutex.waitForUnlock();
  }

  /** A refresh starts from the stored state, so the next one completes the work of a failed one. */
  private startRefresh(message?: PushMessage): void {
    this.refresh(message).catch(() => {
      if (!this.isClosed) this.retryTimer.start(RETRY_DELAY_MS);
    });
  }

  private updateNotifications(message?: PushMessage): Promise<void> {
    const { dependencies, deliveryLog } = this.options;
    return this.scheduleMutex.runExclusive(async () => {
      if (this.isClosed) return;
      const permission = await dependencies.notifier.getPermission();
      this.state.setState({ permission });

      const views = await this.readViews();
      const sectionIds = views.map(({ section }) => section.id);
      const now = dependencies.getNow();
      const states = views.map((view) =>
        getDeviceReminderState(view, deliveryLog.getLastNotifiedDate(view.section.id, now)),
      );
      const plan = createDevicePlan(permission === 'granted' ? states : [], now);
      const dueReminders = plan.dueReminders.map((reminder) =>
        message && getReminderId(message) === getReminderId(reminder)
          ? { ...reminder, title: message.title, body: message.body }
          : reminder,
      );

      // Logged first, so that an interrupted update cannot present a reminder twice.
      await deliveryLog.update(sectionIds, [...dueReminders, ...plan.futureReminders], now);
      await this.schedule.apply({ ...plan, dueReminders });
      this.state.setState({
        lastNotifiedDates: Object.fromEntries(
          sectionIds.map((id) => [id, deliveryLog.getLastNotifiedDate(id, now)]),
        ),
      });
    });
  }

  private updateServerSettings(): Promise<void> {
    const { dependencies, sync } = this.options;
    return this.reportMutex.runExclusive(async () => {
      if (this.isClosed || sync.status.getState().connection !== 'online') return;
      const views = await this.readViews();
      // A change of zone is reported once, so it waits until every section is downloaded.
      if (views.length === 0 || views.length < this.listAdultMemberships().length) return;
      await reportTimeZone(dependencies.getTimeZone(), views, this.options);
    });
  }

  private listAdultMemberships(): Membership[] {
    return (this.options.store.getMemberships() ?? []).filter(({ role }) => role !== 'youth');
  }

  /** Returns the downloaded sections in which the user is an adult. */
  private async readViews(): Promise<SectionView[]> {
    const { store } = this.options;
    const states = await Promise.all(
      this.listAdultMemberships().map(({ sectionId }) => store.readSection(sectionId)),
    );
    return states.flatMap(({ view }) => view ?? []);
  }
}
