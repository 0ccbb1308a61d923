import { SeededRandom } from '@/__tests__/support/seeded-random';
import { addRanks } from '@/domain/commands/edit-catalog';
import { addYouth } from '@/domain/commands/edit-roster';
import { HOUR_MS } from '@/domain/dates';

import { ProcessStorage } from './faulty-storage';
import { SimulatedDevice } from './simulated-device';
import { SimulatedServer } from './simulated-server';
import { sleep, VirtualClock } from './virtual-clock';

const RANK_DRAFTS = ['Newcomer', 'Pathfinder', 'Voyager'].map((name) => ({
  name,
  requirementTitles: ['Knots', 'Tent'],
}));

export const YOUTH_LAST_NAME = 'Diallo';

export function createYouthDraft(firstName: string, rankId: string) {
  return { firstName, lastName: YOUTH_LAST_NAME, birthDate: '2015-01-01', patrolName: '', rankId };
}

/** Longer than the sync engine's longest retry delay, so that every device has caught up. */
export function waitUntilSettled(): Promise<void> {
  return sleep(HOUR_MS);
}

/** One section and three devices. Maya, the first coordinator, has two of them. */
export class World {
  readonly clock = new VirtualClock();
  readonly server = new SimulatedServer();
  readonly random: SeededRandom;
  readonly mayaPhone = new SimulatedDevice(this, 'maya');
  readonly mayaTablet = new SimulatedDevice(this, 'maya');
  readonly samPhone = new SimulatedDevice(this, 'sam');
  readonly devices = [this.mayaPhone, this.mayaTablet, this.samPhone];

  constructor(
    seed = 0,
    readonly Storage = ProcessStorage,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** Runs `main` in virtual time, after every device has downloaded three ranks and three youth. */
  run<Result>(main: (world: World) => Promise<Result>): Promise<Result> {
    return this.clock.run(async () => {
      this.addMember('maya', 'coordinator');
      this.addMember('sam', 'leader');
      await Promise.all(this.devices.map((device) => device.startApp()));
      await waitUntilSettled();
      const [firstRank] = await this.mayaPhone.save(addRanks(RANK_DRAFTS));
      const drafts = ['Amara', 'Ben', 'Chloe'].map((name) => createYouthDraft(name, firstRank.id));
      await this.mayaPhone.save(addYouth(drafts));
      await waitUntilSettled();
      return main(this);
    });
  }

  addMember(userId: string, role = 'leader'): void {
    this.server.updateMembership(userId, { role, status: 'active', joinedAt: this.clock.now });
  }

  removeMember(userId: string): void {
    this.server.updateMembership(userId, { status: 'removed' });
  }

  getLeaderId(): string {
    return this.server.findMembership('maya').role === 'leader' ? 'maya' : 'sam';
  }

  /** Exchanges the roles of the two adults, if both are active. */
  transferSection(): void {
    const leaderId = this.getLeaderId();
    if (this.server.findMembership(leaderId).status !== 'active') return;
    this.server.updateMembership(leaderId === 'maya' ? 'sam' : 'maya', { role: 'leader' });
    this.server.updateMembership(leaderId, { role: 'coordinator' });
  }
}
