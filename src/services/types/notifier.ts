import type {AlarmSound} from '../../domain/types';
import type {Unsubscribe} from './device';

/** An alarm tone, `vibration` for an alarm without a tone, or `notice` for a quiet notification. */
export type NotificationAlert = AlarmSound | 'vibration' | 'notice';

export interface NotificationRequest {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
  alert: NotificationAlert;
}

export interface NotificationEvent {
  type: 'delivered' | 'pressed';
  id: string;
}

export interface Notifier {
  /** Replaces a pending notification with the same id. Rejects when `triggerAt` is not in the future. */
  schedule(request: NotificationRequest): Promise<void>;
  /** Cancels pending notifications; displayed ones stay. */
  cancel(ids: string[]): Promise<void>;
  /** Removes displayed notifications, which stops their sound. */
  dismiss(ids: string[]): Promise<void>;
  /** Cancels every pending notification and removes every displayed one. */
  cancelAll(): Promise<void>;
  getPendingIds(): Promise<string[]>;
  getDisplayedIds(): Promise<string[]>;
  /** Reports foreground and background events. A headless task lasts until `listener` settles. */
  onEvent(listener: (event: NotificationEvent) => Promise<void>): Unsubscribe;
}
