import type {ReactElement} from 'react';
import type {Simulator} from '../phone/createSimulator';
import {useSimulatorUpdates} from '../useSimulatorUpdates';
import {HomeScreen} from './HomeScreen';
import {NotificationCard} from './NotificationCard';
import {PermissionDialog} from './PermissionDialog';
import {SettingsScreen} from './SettingsScreen';
import {SocialApp} from './SocialApp';
import {StatusBar} from './StatusBar';

const BANNER_DURATION_MS = 5000;
const SCREENS = {home: HomeScreen, social: SocialApp, settings: SettingsScreen};

/** Everything that the operating system draws over the app. */
export function SystemUi({simulator}: {simulator: Simulator}): ReactElement {
  useSimulatorUpdates(simulator);
  const {phone, shell} = simulator;
  const screen = phone.lifecycle.isForeground() ? null : shell.getScreen();
  const Screen = screen && SCREENS[screen];
  const prompt = shell.getPrompt();
  const latest = phone.notifier.getDisplayed().at(-1);
  const hasBanner =
    latest &&
    screen !== 'home' &&
    phone.clock.now().getTime() - latest.deliveredAt.getTime() <
      BANNER_DURATION_MS;

  return (
    <div className="preview-ui system">
      {Screen && <Screen simulator={simulator} />}
      {prompt && <PermissionDialog prompt={prompt} />}
      <StatusBar simulator={simulator} />
      {hasBanner && (
        <div className="heads-up" key={latest.id}>
          <NotificationCard simulator={simulator} delivery={latest} />
        </div>
      )}
      <button
        className="home-indicator"
        aria-label="Go to the home screen"
        onClick={() => shell.showScreen('home')}
      />
    </div>
  );
}
