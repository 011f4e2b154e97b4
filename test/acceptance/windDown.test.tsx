import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {buildEntitlement, buildPersistedState} from '../builders';
import {getStoredNights, getStoredState} from '../createTestPhone';
import {renderApp, type TestApp} from '../renderApp';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const PREMIUM = {entitlement: buildEntitlement()};

async function openSheet(stateOptions = {}) {
  const app = await renderApp({state: buildPersistedState(stateOptions)});
  await app.press(/Tonight's wind-down/);
  return app;
}

async function getIntoBed(app: TestApp) {
  await app.advanceTo('2027-01-11T22:30');
  await app.press('Get Into Bed');
  await app.passBedCheck();
  return app;
}

async function startBreathing(settings = {}) {
  return getIntoBed(await renderApp({state: buildPersistedState({settings})}));
}

/** Picks each of `choices` on Home's sheet as a premium user, then gets into bed. */
async function startChosenWindDown(...choices: string[]) {
  const app = await openSheet(PREMIUM);
  for (const choice of choices) {
    await app.press(choice, 'radio');
  }
  await app.press('Done');
  return getIntoBed(app);
}

function getFadeOpacity() {
  return getAnimatedStyle(screen.getByTestId('screen-fade')).opacity;
}

function queryHome() {
  return screen.queryByRole('button', {name: 'Settings'});
}

describe('check 7: a body scan chosen for tonight', () => {
  it('starts after the bed check without a question', async () => {
    const app = await startChosenWindDown('Body scan');

    expect(screen.getByRole('heading', {name: 'Body scan'})).toBeOnTheScreen();
    expect(getStoredNights(app.phone)).toMatchObject([{state: 'windingDown'}]);
  });

  it('leaves the night done on completion', async () => {
    const app = await startChosenWindDown('Body scan');

    await app.advanceBy(10 * MINUTE_MS);

    expect(getStoredNights(app.phone)).toMatchObject([
      {state: 'done', windDown: 'bodyScan', windDownCompleted: true},
    ]);
  });

  it('dims the screen to black over 30 seconds on completion', async () => {
    const app = await startChosenWindDown('Body scan');
    await app.advanceBy(10 * MINUTE_MS);

    jest.advanceTimersByTime(15 * SECOND_MS);
    const halfwayOpacity = getFadeOpacity();
    jest.advanceTimersByTime(15 * SECOND_MS);

    expect(halfwayOpacity).toBeCloseTo(0.5, 1);
    expect(getFadeOpacity()).toBe(1);
  });
});

describe('choosing ahead of time', () => {
  it("stores tonight's choice as an override", async () => {
    const app = await openSheet(PREMIUM);

    await app.press('Muscle relaxation', 'radio');

    expect(getStoredState(app.phone).overrides.items).toMatchObject([
      {date: '2027-01-11', windDown: 'muscleRelax'},
    ]);
  });

  it('uses the chosen breathing length', async () => {
    await startChosenWindDown('3 min');

    expect(screen.getByText('3:00 left')).toBeOnTheScreen();
  });

  it('uses the chosen sound and timer', async () => {
    const app = await startChosenWindDown('Sleep sounds', 'Ocean', '45 min');

    expect(app.phone.audioPlayer.getState().trackId).toBe('ocean');
    expect(screen.getByText('45')).toBeOnTheScreen();
  });

  it('opens the paywall for a locked wind-down', async () => {
    const app = await openSheet();

    await app.press('Body scan, Premium', 'radio');

    expect(screen.getByText('Bedward Premium')).toBeOnTheScreen();
  });
});

describe('the player', () => {
  it('captions the current step', async () => {
    const app = await startChosenWindDown('Body scan');

    await app.advanceBy(80 * SECOND_MS);

    expect(screen.getByText(/^Begin with your toes/)).toBeOnTheScreen();
  });

  it('renders once a second, however many frames pass', async () => {
    const app = await startBreathing();
    await app.advanceBy(10 * SECOND_MS);
    const previousCount = app.commitCount;

    await app.advanceBy(3 * SECOND_MS);
    jest.advanceTimersByTime(3 * SECOND_MS);

    expect(app.commitCount - previousCount).toBe(3);
  });

  it('holds the remaining time while paused', async () => {
    const app = await startBreathing();
    await app.advanceBy(20 * SECOND_MS);

    await app.press('Pause');
    await app.advanceBy(MINUTE_MS);

    expect(screen.getByText('4:40 left')).toBeOnTheScreen();
  });

  it('continues after Resume', async () => {
    const app = await startBreathing();
    await app.press('Pause');

    await app.press('Resume');
    await app.advanceBy(10 * SECOND_MS);

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  it.each(['beginCall', 'unplugHeadphones'] as const)(
    'says that it paused after %s',
    async interrupt => {
      const app = await startBreathing();
      await app.advanceBy(20 * SECOND_MS);

      await app.run(app.phone.audioPlayer[interrupt]);

      expect(screen.getByText('Paused for you')).toBeOnTheScreen();
    },
  );

  it('offers another try when the sound cannot start', async () => {
    const app = await renderApp();
    app.phone.audioPlayer.setPlayError(new Error('Setup'));

    await getIntoBed(app);

    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });

  it('says when the phone has no voice', async () => {
    const app = await renderApp();
    app.phone.speech.removeEngine();

    await getIntoBed(app);

    expect(screen.getByText(/No voice on this phone/)).toBeOnTheScreen();
  });

  it('lets the phone lock during a sleep sound', async () => {
    const app = await startChosenWindDown('Sleep sounds');

    expect(app.phone.display.isKeptAwake).toBe(false);
  });
});

describe('the back button', () => {
  afterEach(() => jest.restoreAllMocks());

  async function pressBack(pressCount: number) {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await startBreathing();
    const [, handleBack] = addListener.mock.calls.at(-1);
    for (let index = 0; index < pressCount; index++) {
      await app.run(handleBack);
    }
  }

  it('pauses first', async () => {
    await pressBack(1);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('ends second', async () => {
    await pressBack(2);

    expect(screen.getByText('Good night')).toBeOnTheScreen();
  });

  it('leaves third', async () => {
    await pressBack(3);

    expect(queryHome()).toBeOnTheScreen();
  });
});

describe('the fade', () => {
  async function startFade() {
    const app = await startBreathing();
    await app.press('End');
    return app;
  }

  it.each([
    [29, true],
    [30, false],
  ])('after %i seconds, keep-awake is %s', async (seconds, expected) => {
    const app = await startFade();

    await app.advanceBy(seconds * SECOND_MS);

    expect(app.phone.display.isKeptAwake).toBe(expected);
  });

  it('causes no render while it runs', async () => {
    const app = await startFade();
    const previousCount = app.commitCount;

    await app.advanceBy(3 * SECOND_MS);
    jest.advanceTimersByTime(3 * SECOND_MS);

    expect(app.commitCount).toBe(previousCount);
  });

  it('offers the way to Home after a tap', async () => {
    const app = await startFade();
    await app.advanceBy(MINUTE_MS);

    await app.press('Bring the screen back');
    await app.press('Back to Home');

    expect(queryHome()).toBeOnTheScreen();
  });

  it('gives way to Home when the app is next opened', async () => {
    const app = await startFade();

    await app.moveToBackground();
    await app.moveToForeground();

    expect(queryHome()).toBeOnTheScreen();
  });
});

describe('quiet mode', () => {
  it('makes no sound', async () => {
    const app = await startBreathing({quietMode: true});

    await app.advanceBy(30 * SECOND_MS);

    expect(app.phone.speech.utterances).toEqual([]);
    expect(app.phone.audioPlayer.getState().volume).toBe(0);
  });

  it('shows the cues as captions', async () => {
    const app = await startBreathing({quietMode: true});

    await app.advanceBy(14 * SECOND_MS);

    expect(screen.getByText('And out, slowly, all the way.')).toBeOnTheScreen();
  });

  it('paces breathing with distinct haptics', async () => {
    const app = await startBreathing({quietMode: true});
    const previousCount = app.phone.haptics.patterns.length;

    await app.advanceBy(25 * SECOND_MS);

    expect(app.phone.haptics.patterns.slice(previousCount)).toEqual([
      'inhale',
      'exhale',
      'inhale',
      'exhale',
    ]);
  });
});
