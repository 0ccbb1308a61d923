import { FakeFileGateway } from '@/__tests__/support/fake-file-gateway';
import { FakePushGateway } from '@/dev/stand-ins/fake-push-gateway';
import { MemoryNotifier } from '@/dev/stand-ins/memory-notifier';
import type { Command } from '@/domain/commands/command';
import { Session } from '@/services/account/session';
import { Emitter } from '@/services/emitter';

import { Disk, ProcessStorage } from './faulty-storage';
import { Link, SimulatedConnection } from './simulated-connection';
import { SECTION_ID } from './simulated-server';
import type { World } from './world';

/** A phone that runs the real `Session` for one user. */
export class SimulatedDevice {
  readonly disk = new Disk();
  readonly link = new Link();
  clockOffsetMs = 0;
  /** Null while the app is not running. */
  session: Session | null = null;
  connection: SimulatedConnection | null = null;

  private readonly networkEvents = new Emitter<boolean>();
  private readonly kills = new Emitter<void>();
  private storage: ProcessStorage | null = null;

  constructor(
    private readonly world: World,
    readonly userId: string,
  ) {
    this.link.getRequestTime = () => world.clock.now;
  }

  /** Has no effect if the app is running. */
  async startApp(): Promise<void> {
    if (this.storage) return;
    const { server, clock, random, Storage } = this.world;
    const storage = new Storage(this.disk, () => this.killApp());
    this.storage = storage;
    const dependencies = {
      storage,
      backend: {
        openDatabase: (userId) =>
          (this.connection = new SimulatedConnection(server, this.link, userId)),
        onUserChanged: (listener) => {
          const timer = setTimeout(() => listener(this.userId));
          return () => clearTimeout(timer);
        },
      },
      files: new FakeFileGateway(),
      notifier: new MemoryNotifier(),
      createPushReceiver: () => new FakePushGateway(),
      getNow: () => clock.now + this.clockOffsetMs,
      getTimeZone: () => 'UTC',
      createId: random.createId,
      onNetworkChange: (listener) => this.networkEvents.subscribe(listener),
      onForeground: () => () => {},
    };
    const options = { dependencies, userId: this.userId, storeProfile: async () => {} };
    await this.raceKill(
      Session.open(options).then((session) => {
        if (storage.isKilled) void session.close();
        else this.session = session;
      }),
    );
  }

  killApp(): void {
    if (this.storage) this.storage.isKilled = true;
    void this.session?.close();
    Object.assign(this, { storage: null, session: null, connection: null });
    this.kills.emit();
  }

  async restartApp(): Promise<void> {
    this.killApp();
    await this.startApp();
  }

  /** `isReported` tells whether the phone notices the change. */
  setLinkState(state: Link['state'], isReported = true): void {
    this.link.state = state;
    void this.connection?.restartConnection();
    if (isReported) this.networkEvents.emit(state !== 'down');
  }

  /** Resolves with null if the app is not running, or is killed before `operation` settles. */
  async runInApp<Result>(operation: (session: Session) => Promise<Result>): Promise<Result | null> {
    return this.session && this.raceKill(operation(this.session));
  }

  save(command: Command) {
    return this.runInApp(({ store }) => store.save(SECTION_ID, command));
  }

  /** Resolves with null if the section cannot be opened. */
  readView() {
    return this.runInApp(async ({ store }) => {
      const state = await store.readSection(SECTION_ID).catch((error) => {
        if (error.reason !== 'not_member') throw error;
      });
      return state?.view ?? null;
    });
  }

  listOutboxEntries() {
    return this.session?.store.listOutboxEntries() ?? [];
  }

  private raceKill<Result>(promise: Promise<Result>): Promise<Result | null> {
    return new Promise((resolve, reject) => {
      const unsubscribe = this.kills.subscribe(() => resolve(null));
      promise.then(resolve, reject).finally(unsubscribe);
    });
  }
}
