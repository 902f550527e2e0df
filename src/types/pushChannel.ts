import type { Notification } from '@aulario/contract';
import type { Unsubscribe } from './device';

export type PushMessage = Pick<Notification, 'id' | 'title' | 'body' | 'link'>;

/** The signed-in person's inbox, which the app lends to a channel. */
export interface PushInbox {
  readUnread(): Promise<PushMessage[]>;
  /** Fires when the person pulls to refresh, or taps a refresh action. */
  onRefresh(handler: () => void): Unsubscribe;
}

/** Tells the app of new notifications. The app works without one. */
export interface PushChannel {
  /** Starts delivery after a sign-in. The result stops it at sign-out. */
  register(inbox: PushInbox): Promise<Unsubscribe>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  onOpen(handler: (link: string) => void): Unsubscribe;
}
