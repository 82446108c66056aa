import type { Notification } from '@/services/api/api';
import type { Push, PushListener } from '@/services/pushService';

/** Emits messages on demand, in addition to those of `delegate`. */
export class FakePush implements Push {
  isRegistrationFailing = false;
  private readonly listeners = new Set<PushListener>();

  constructor(private readonly delegate?: Push) {}

  async register(): Promise<void> {
    if (this.isRegistrationFailing) throw new Error('isRegistrationFailing is true');
    await this.delegate?.register();
  }

  onMessage(listener: PushListener): () => void {
    // `delegate` later polls the notifications that were emitted on demand.
    const deliveredIds = new Set<string>();
    const deliverMessage: PushListener = (notification) => {
      if (this.isRegistrationFailing || deliveredIds.has(notification.id)) return;
      deliveredIds.add(notification.id);
      listener(notification);
    };

    this.listeners.add(deliverMessage);
    const removeDelegateListener = this.delegate?.onMessage(deliverMessage);
    return () => {
      this.listeners.delete(deliverMessage);
      removeDelegateListener?.();
    };
  }

  /** While registration fails, no message is delivered. */
  setRegistrationFailing(isFailing: boolean): void {
    this.isRegistrationFailing = isFailing;
  }

  emitMessage(notification: Notification): void {
    this.listeners.forEach((listener) => listener(notification));
  }
}
