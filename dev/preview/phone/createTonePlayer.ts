import {TRACK_ASSETS} from '../../../src/assets/sounds/trackAssets';
import type {Delivery} from '../../../test/fakes/createFakeNotifier';
import type {FakePhone} from '../../../test/fakes/createFakePhone';

const MAX_TONE_AGE_MS = 30_000;

/** Returns a function that plays the tone of a new notification and stops that of a removed one. */
export function createTonePlayer({
  clock,
  notifier,
  permissions,
}: FakePhone): () => void {
  const element = new Audio();
  let current: Delivery | undefined;

  return function syncTone(): void {
    const latest = notifier.deliveries.at(-1);
    const isSounding =
      latest !== undefined &&
      notifier.getDisplayed().includes(latest) &&
      clock.now().getTime() - latest.deliveredAt.getTime() < MAX_TONE_AGE_MS &&
      permissions.getStatusSync('notificationSound') !== 'denied';
    if (
      !isSounding ||
      latest.alert === 'notice' ||
      latest.alert === 'vibration'
    ) {
      element.pause();
    } else if (latest !== current) {
      element.src = TRACK_ASSETS[latest.alert];
      // The browser rejects until the page has had a click.
      element.play().catch(() => undefined);
    }
    current = latest;
  };
}
