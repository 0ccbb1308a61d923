import type { PushMessage, PushReceiver } from '@/domain/reminders/push-gateway';
import type { RemoteDatabase } from '@/services/backend';
import { Emitter, type Unsubscribe } from '@/services/emitter';
import { Timer } from '@/services/timer';

const RESTART_DELAY_MS = 60_000;

/** The production `register` and `onReceive`: listens to the collection that the server writes. */
export function createFirestorePushReceiver(database: RemoteDatabase): PushReceiver {
  const messages = new Emitter<PushMessage>();

  return {
    register(userId) {
      const startListener = (): Unsubscribe =>
        database.listenToNotifications(userId, {
          onSnapshot: (newMessages) => newMessages.forEach((message) => messages.emit(message)),
          onDisconnect: () => {},
          onError: () => restartTimer.start(RESTART_DELAY_MS),
        });
      let stopListener = startListener();
      const restartTimer = new Timer(() => {
        stopListener = startListener();
      });
      return () => {
        restartTimer.cancel();
        stopListener();
      };
    },
    onReceive: (handler) => messages.subscribe(handler),
  };
}
