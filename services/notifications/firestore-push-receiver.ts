import type { PushMessage, PushReceiver } from '@/domain/reminders/push-gateway';
import type { RemoteDatabase } from '@/services/backend';
import { Emitter } from '@/services/emitter';
import { Subscription } from '@/services/sync/subscription';
import { Timer } from '@/services/sync/timer';

const RESTART_DELAY_MS = 60_000;

/** The production `register` and `onReceive`: listens to the collection that the server writes. */
export function createFirestorePushReceiver(database: RemoteDatabase): PushReceiver {
  const messages = new Emitter<PushMessage>();

  return {
    register(userId) {
      const restartTimer = new Timer(() => subscription.start());
      const subscription: Subscription<PushMessage> = new Subscription({
        listen: (observer) => database.listenToNotifications(userId, observer),
        storeSnapshot: (newMessages) =>
          Promise.resolve(newMessages.forEach((message) => messages.emit(message))),
        onStatusChanged: (status) => {
          if (status === 'failed') restartTimer.start(RESTART_DELAY_MS);
        },
      });
      subscription.start();
      return () => {
        restartTimer.cancel();
        subscription.stop();
      };
    },
    onReceive: (handler) => messages.subscribe(handler),
  };
}
