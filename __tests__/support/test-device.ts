import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';

import { TEST_ENVIRONMENT } from '@/dev/servers/environments';
import { MemoryNotifier } from '@/dev/stand-ins/memory-notifier';
import type { Command } from '@/domain/commands/command';
import { createAppServices, type AppServices } from '@/services/app-services';
import type { Dependencies } from '@/services/dependencies';
import { Emitter } from '@/services/emitter';
import {
  createFirebaseBackend,
  type EmulatorAddresses,
} from '@/services/firebase/firebase-backend';
import { createFirestorePushReceiver } from '@/services/notifications/firestore-push-receiver';

import { createAuthPersistence } from './auth-persistence';
import { FakeFileGateway } from './fake-file-gateway';
import { MemoryStorage } from './memory-storage';
import { NetworkLink } from './network-link';
import { waitUntil } from './wait-until';

// Firestore logs each connection that a test drops on purpose.
setLogLevel('silent');
setLiteLogLevel('silent');

const openDevices = new Set<TestDevice>();

/** A phone: the app's real services and Firebase client, with its own storage, clock and link. */
export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly files = new FakeFileGateway();
  readonly notifier = new MemoryNotifier();
  readonly link = new NetworkLink();
  /** Added to the real time. */
  clockOffsetMs = 0;
  services!: AppServices;

  private readonly name = randomUUID();
  private readonly networkEvents = new Emitter<boolean>();
  private readonly foregroundEvents = new Emitter<void>();
  private addresses!: EmulatorAddresses;
  private app: FirebaseApp | null = null;

  private constructor(private readonly overrides: Partial<Dependencies>) {}

  /** Returns a fresh install with the app started. */
  static async create(overrides: Partial<Dependencies> = {}) {
    const device = new TestDevice(overrides);
    openDevices.add(device);
    device.addresses = await device.link.open();
    await device.startApp();
    return device;
  }

  static async disposeAll() {
    for (const device of openDevices) {
      device.link.setState('up');
      await device.stopApp();
      device.link.close();
    }
    openDevices.clear();
  }

  get session() {
    const state = this.services.account.state.getState();
    if (state.status !== 'signed_in') throw new Error(`Account status is "${state.status}"`);
    return state.session;
  }

  async startApp() {
    this.launchApp();
    await this.services.account.restore();
  }

  /** Runs what the entry point runs. The account is not restored yet. */
  launchApp() {
    this.app = initializeApp({ projectId: TEST_ENVIRONMENT.projectId, apiKey: 'test' }, this.name);
    this.services = createAppServices({
      backend: createFirebaseBackend({
        app: this.app,
        authPersistence: createAuthPersistence(this.storage),
        emulators: this.addresses,
      }),
      storage: this.storage,
      files: this.files,
      notifier: this.notifier,
      createPushReceiver: createFirestorePushReceiver,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getNow: () => Date.now() + this.clockOffsetMs,
      createId: randomUUID,
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      onNetworkChange: (listener) => this.networkEvents.subscribe(listener),
      onForeground: (listener) => this.foregroundEvents.subscribe(listener),
      ...this.overrides,
    });
  }

  /** Ends the app's process. Only storage remains. */
  async stopApp() {
    if (!this.app) return;
    if (this.services.account.state.getState().status === 'signed_in') await this.session.close();
    await deleteApp(this.app);
    this.app = null;
  }

  async restartApp() {
    await this.stopApp();
    await this.startApp();
  }

  /** Airplane mode. */
  goOffline() {
    this.link.setState('down');
    this.networkEvents.emit(false);
  }

  goOnline() {
    this.link.setState('up');
    this.networkEvents.emit(true);
  }

  bringToForeground() {
    this.foregroundEvents.emit();
  }

  save(sectionId: string, command: Command) {
    return this.session.store.save(sectionId, command);
  }

  async readView(sectionId: string) {
    const { view } = await this.session.store.readSection(sectionId);
    if (!view) throw new Error(`Section "${sectionId}" is not downloaded`);
    return view;
  }

  /** Resolves when the device has sent every pending entry and has every server change. */
  waitUntilSynced() {
    return waitUntil(async () => {
      const result = await this.session.sync.syncNow(30_000);
      if (result !== 'synced') throw new Error(`Sync result is "${result}"`);
    });
  }
}
