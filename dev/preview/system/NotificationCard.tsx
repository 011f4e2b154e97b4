import type {ReactElement} from 'react';
import type {Delivery} from '../../../test/fakes/createFakeNotifier';
import type {Simulator} from '../phone/createSimulator';

interface NotificationCardProps {
  simulator: Simulator;
  delivery: Delivery;
}

export function NotificationCard({
  simulator,
  delivery,
}: NotificationCardProps): ReactElement {
  return (
    <button
      className="notification"
      aria-label={`Notification: ${delivery.title}`}
      onClick={() => void simulator.phone.notifier.press(delivery.id)}>
      <span className="app-icon bedward" />
      <span className="notification-text">
        <strong>{delivery.title}</strong>
        {delivery.body}
      </span>
      <time>{simulator.formatTime(delivery.deliveredAt)}</time>
    </button>
  );
}
