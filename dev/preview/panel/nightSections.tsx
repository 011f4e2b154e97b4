import type {ReactElement} from 'react';
import {MINUTE_MS} from '../../../src/domain/instant';
import {getLocalDate} from '../../../src/domain/localDate';
import type {FakeCamera, Posture} from '../../../test/fakes/createFakeCamera';
import {Section, Segments, Select, Toggle} from './controls';
import type {SectionProps} from './Panel';

const MAX_DELIVERY_COUNT = 3;

const POSTURE_LABELS: Record<Posture, string> = {
  upright: 'Sitting up',
  lying: 'Lying on the back',
  lyingOnSide: 'Lying on one side',
  facingDown: 'Looking down',
  faceMisaligned: 'Looking away',
  noFace: 'Out of view',
  gravityUnavailable: 'No gravity sensor',
};

export function ClockSection({simulator}: SectionProps): ReactElement {
  const {time, phone} = simulator;
  const now = phone.clock.now();
  const nextAlarm = time.getNextAlarm();
  const formatDate = (date: Date): string =>
    simulator.getFormatter().formatDate(getLocalDate(date), 'short');
  return (
    <Section title="Clock">
      <div className="clock">
        <time>{simulator.formatTime(now)}</time>
        <p>{formatDate(now)}</p>
      </div>
      <p className="note">
        {nextAlarm
          ? `Next alarm: ${formatDate(nextAlarm)}, ${simulator.formatTime(nextAlarm)}`
          : 'No alarm is set'}
      </p>
      <div className="actions">
        <button
          className="primary"
          disabled={!nextAlarm}
          onClick={time.advanceToAlarm}>
          To bedtime
        </button>
        <button onClick={() => time.advanceBy(5 * MINUTE_MS)}>
          +5 minutes
        </button>
        <button onClick={time.advanceToMorning}>Next morning</button>
      </div>
      <Toggle
        label="Run in real time"
        value={time.isRunning()}
        onChange={time.setRunning}
      />
    </Section>
  );
}

export function CameraSection({simulator}: SectionProps): ReactElement {
  const {camera} = simulator.phone;
  return (
    <Section title="Bed check">
      <Select
        label="Posture"
        choices={POSTURE_LABELS}
        value={camera.posture}
        onChange={posture => Object.assign(camera, {posture})}
      />
      <Segments<FakeCamera['condition']>
        label="Camera"
        choices={{working: 'Works', failing: 'Fails', stalled: 'Stalls'}}
        value={camera.condition}
        onChange={condition => Object.assign(camera, {condition})}
      />
    </Section>
  );
}

export function AppSection({simulator}: SectionProps): ReactElement {
  const {audioPlayer, phone, shell} = simulator;
  const isForeground = phone.lifecycle.isForeground();
  return (
    <Section title="App">
      <div className="actions">
        <button disabled={isForeground} onClick={simulator.openApp}>
          Open
        </button>
        <button
          disabled={!isForeground}
          onClick={() => shell.showScreen('home')}>
          Close
        </button>
        <button disabled={!phone.getProcess()} onClick={simulator.killApp}>
          Kill
        </button>
        <button onClick={() => shell.showScreen('social')}>Social app</button>
      </div>
      <div className="actions">
        <button onClick={audioPlayer.beginCall}>Start call</button>
        <button onClick={audioPlayer.endCall}>End call</button>
        <button onClick={audioPlayer.unplugHeadphones}>
          Unplug headphones
        </button>
      </div>
    </Section>
  );
}

export function NotificationSection({simulator}: SectionProps): ReactElement {
  const {notifier} = simulator.phone;
  const displayed = notifier.getDisplayed();
  const deliveries = notifier.deliveries.slice(-MAX_DELIVERY_COUNT).reverse();
  return (
    <Section title="Notifications">
      {deliveries.map(delivery => (
        <button
          key={delivery.id}
          className="entry"
          disabled={!displayed.includes(delivery)}
          onClick={() => notifier.press(delivery.id)}>
          <strong>{delivery.title}</strong>
          <span>
            {simulator.formatTime(delivery.deliveredAt)} · {delivery.alert}
          </span>
          <p>{delivery.body}</p>
        </button>
      ))}
      <p className="note">
        {notifier.deliveries.length} delivered, {notifier.getPending().length}{' '}
        scheduled
      </p>
    </Section>
  );
}
