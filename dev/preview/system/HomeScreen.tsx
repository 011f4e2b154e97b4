import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {getLocalDate} from '../../../src/domain/localDate';
import type {Simulator} from '../phone/createSimulator';
import {NotificationCard} from './NotificationCard';

const MAX_NOTIFICATION_COUNT = 2;

export function HomeScreen({simulator}: {simulator: Simulator}): ReactElement {
  const {phone, shell} = simulator;
  const now = phone.clock.now();
  const deliveries = phone.notifier
    .getDisplayed()
    .reverse()
    .slice(0, MAX_NOTIFICATION_COUNT);
  return (
    <section className="system-screen home-screen" aria-label="Home screen">
      <header>
        <p>{simulator.getFormatter().formatDate(getLocalDate(now), 'long')}</p>
        <time>{simulator.formatTime(now)}</time>
      </header>
      {deliveries.map(delivery => (
        <NotificationCard
          key={delivery.id}
          simulator={simulator}
          delivery={delivery}
        />
      ))}
      <nav className="dock">
        <button onClick={simulator.openApp}>
          <span className="app-icon bedward" />
          Bedward
        </button>
        <button onClick={() => shell.showScreen('social')}>
          <span className="app-icon social">
            <MessageCircle size={30} fill="currentColor" />
          </span>
          Social
        </button>
        <button onClick={() => shell.showScreen('settings')}>
          <span className="app-icon settings">
            <Settings size={30} />
          </span>
          Settings
        </button>
      </nav>
    </section>
  );
}
