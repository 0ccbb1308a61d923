import { FakePushGateway } from '@/dev/stand-ins/fake-push-gateway';
import { MemoryNotifier } from '@/dev/stand-ins/memory-notifier';

const DATA = { sectionId: 'troop', localDate: '2027-01-11' };

test('a repeated send is recorded once', async () => {
  const gateway = new FakePushGateway();

  await gateway.send('sam', 'Title', 'Body', DATA);
  await gateway.send('sam', 'Title', 'Body', DATA);

  expect(gateway.state.getState().sentMessages).toEqual([
    { userId: 'sam', title: 'Title', body: 'Body', ...DATA },
  ]);
});

test("only the registered user's messages are delivered", async () => {
  const gateway = new FakePushGateway();
  const bodies = [];
  gateway.onReceive(({ body }) => bodies.push(body));
  gateway.register('sam');

  await gateway.send('maya', 'Title', 'For Maya', DATA);
  await gateway.send('sam', 'Title', 'For Sam', DATA);

  expect(bodies).toEqual(['For Sam']);
});

test('a simulated denial overrides a granted permission', async () => {
  const gateway = new FakePushGateway();
  const notifier = gateway.decorateNotifier(new MemoryNotifier());
  await notifier.requestPermission();

  gateway.setPermissionDenied(true);

  expect(await notifier.getPermission()).toBe('denied');
});
