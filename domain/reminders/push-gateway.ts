import type { IsoDate } from '@/domain/documents';

/** Identifies a reminder: at most one exists for each section and local date. */
export interface PushData {
  sectionId: string;
  localDate: IsoDate;
}

/** The fields of `users/{uid}/notifications/{id}` that a device reads. */
export interface PushMessage extends PushData {
  title: string;
  body: string;
}

/** In production the server implements `send`, and the device implements the other two. */
export interface PushGateway {
  /** Starts the delivery of `userId`'s messages to this device. Returns a function that stops it. */
  register(userId: string): () => void;
  /** Sending the same `userId` and `data` again must not deliver a second message. */
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
  /** Returns a function that removes `handler`. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Pick<PushGateway, 'register' | 'onReceive'>;
