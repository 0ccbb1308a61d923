import type { Firestore } from 'firebase-admin/firestore';

import type { Scenarios } from '@/dev/screenshots/scenario';
import type { SampleData } from '@/dev/seed/seed-sample-data';
import { getCyclicItem, SectionBuilder, type SeedDocuments } from '@/dev/seed/section-builder';

/** Adds youth and requirements to the troop's first rank, for a grid of at least 100 by 40. */
async function seedLargeGrid(firestore: Firestore, { troop, accounts }: SampleData) {
  const documents: SeedDocuments = new Map();
  const updatedAt = Date.now();
  const builder = new SectionBuilder(documents, updatedAt, troop.id);
  const rank = getCyclicItem(troop.ranks, 0);
  const requirementIds = [...rank.requirementIds];
  for (let order = requirementIds.length; order < 40; order++) {
    const title = `Show camp skill number ${order + 1} to your patrol`;
    const fields = { rankId: rank.id, title, order, archived: false, updatedAt };
    requirementIds.push(builder.addDocument('requirements', fields));
  }
  for (let index = 0; index < 100; index++) {
    const youthId = builder.addDocument('youth', {
      firstName: getCyclicItem([...troop.youthIdByFirstName.keys()], index),
      lastName: `Walker ${index + 1}`,
      birthDate: `${new Date().getFullYear() - 12}-03-04`,
      patrolName: '',
      startingRankId: rank.id,
      archived: false,
      updatedAt,
    });
    for (const step of [1, 3, 7]) {
      const requirementId = getCyclicItem(requirementIds, index * step + step);
      builder.addRevision({ youthId, requirementId, authorId: accounts.leader.id, updatedAt });
    }
  }
  const batch = firestore.batch();
  documents.forEach((fields, path) => batch.create(firestore.doc(path), fields));
  await batch.commit();
}

export const scenarios: Scenarios = {
  plan: async ({ signIn, press, fill, waitForText, scroll, capture, page, sample }) => {
    await signIn('leader');
    await press(sample.troop.name);
    await press('Plan');
    await waitForText('Most needed');
    await capture('plan');

    await press(/^Ready to promote:/);
    await waitForText(/^Ready for /);
    await capture('ready-to-promote');
    await press('Back');

    await press(/^No record in/);
    await waitForText(/longest first/);
    await capture('follow-up');
    await press('Back');

    await press('Grid');
    await waitForText(/^\d+ youth$/);
    await capture('grid');
    await press('Include youth of other ranks');
    await scroll(200);
    await page.mouse.wheel(300, 0);
    await capture('grid-scrolled');
    await press(/ need it$/);
    await waitForText('All who need it');
    await capture('group-record');
    await press('Add note');
    await fill('Note', 'Practised in pairs at the hall.');
    await capture('group-record-note');
  },

  'grid-large': async ({
    signIn,
    press,
    waitForText,
    scroll,
    capture,
    page,
    sample,
    firestore,
  }) => {
    await seedLargeGrid(firestore, sample);
    await signIn('leader');
    await press(sample.troop.name);
    await press('Plan');
    await waitForText('Most needed');
    await press('Grid');
    await waitForText(/^1\d\d youth$/);
    await capture('grid-large');
    await scroll(1500);
    await page.mouse.wheel(5000, 0);
    await capture('grid-large-scrolled');
  },

  'catch-up': async ({ signIn, press, waitForText, capture, sample }) => {
    await signIn('leader');
    await press(sample.troop.name);
    await press(/^Amara Diallo/);
    await press('More');
    await press('Record several');
    await press('All that are left');
    await waitForText(/^Save \d/);
    await capture('catch-up');
  },

  'plan-empty': async ({ signIn, press, waitForText, capture, sample, firestore }) => {
    const crewYouth = await firestore.collection(`sections/${sample.crew.id}/youth`).get();
    await Promise.all(crewYouth.docs.map(({ ref }) => ref.update({ archived: true })));
    await signIn('coordinator');
    await press(sample.crew.name);
    await press('Plan');
    await waitForText('No youth to plan for yet');
    await capture('plan-no-youth');
  },
};
