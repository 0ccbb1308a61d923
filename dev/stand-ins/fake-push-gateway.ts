import { createStore } from 'zustand/vanilla';

import { getReminderId } from '@/domain/reminders/next-reminder';
import type { PushData, PushGateway, PushMessage } from '@/domain/reminders/push-gateway';
import { Emitter, type Unsubscribe } from '@/services/emitter';
import type { Notifier } from '@/services/notifications/notifier';

export interface SentMessage extends PushMessage {
  userId: string;
}

interface FakePushGatewayState {
  sentMessages: readonly SentMessage[];
  isPermissionDenied: boolean;
}

/** Records each send in memory, and delivers it when its user is registered. */
export class FakePushGateway implements PushGateway {
  readonly state = createStore<FakePushGatewayState>(() => ({
    sentMessages: [],
    isPermissionDenied: false,
  }));

  private readonly receivedMessages = new Emitter<PushMessage>();
  private registeredUserId: string | null = null;

  register(userId: string): Unsubscribe {
    this.registeredUserId = userId;
    for (const message of this.listSentMessages(userId)) this.receivedMessages.emit(message);
    return () => {
      this.registeredUserId = null;
    };
  }

  send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    const sentIds = this.listSentMessages(userId).map(getReminderId);
    if (!sentIds.includes(getReminderId(data))) {
      const message = { ...data, userId, title, body };
      this.state.setState(({ sentMessages }) => ({ sentMessages: [...sentMessages, message] }));
      if (userId === this.registeredUserId) this.receivedMessages.emit(message);
    }
    return Promise.resolve();
  }

  onReceive(handler: (message: PushMessage) => void): Unsubscribe {
    return this.receivedMessages.subscribe(handler);
  }

  setPermissionDenied(isPermissionDenied: boolean): void {
    this.state.setState({ isPermissionDenied });
  }

  /** Returns `notifier`, reporting a denied permission while this gateway simulates one. */
  decorateNotifier(notifier: Notifier): Notifier {
    return {
      ...notifier,
      getPermission: async () =>
        this.state.getState().isPermissionDenied ? 'denied' : notifier.getPermission(),
    };
  }

  private listSentMessages(userId: string): SentMessage[] {
    return this.state.getState().sentMessages.filter((message) => message.userId === userId);
  }
}
