import { createAdminFixtures } from '@/__tests__/support/admin/fixtures';

const fixtures = createAdminFixtures();

afterAll(() => fixtures.close());

function waitForDocument(path) {
  return new Promise((resolve, reject) => {
    const unsubscribe = fixtures.firestore.doc(path).onSnapshot((snapshot) => {
      if (!snapshot.exists) return;
      unsubscribe();
      resolve(snapshot.data());
    }, reject);
  });
}

test('writing a reminder setting creates the schedule that the job reads', async () => {
  const user = await fixtures.createUser();
  const sectionId = await fixtures.createSection(user);

  await fixtures.setReminderSetting(sectionId, user.id);

  const schedule = await waitForDocument(`reminderSchedules/${sectionId}_${user.id}`);
  expect(schedule).toMatchObject({ sectionId, userId: user.id });
});
