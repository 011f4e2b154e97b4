import {screen} from '@testing-library/react-native';
import {
  buildEntitlement,
  buildHistory,
  buildPersistedState,
  buildSchedule,
} from '../builders';
import {getStoredNights, getStoredState} from '../createTestPhone';
import {renderApp} from '../renderApp';

const CELEBRATION = {name: '7 nights in a row'};
const CELEBRATED_STREAK_3 = {
  id: 'streak3',
  kind: 'streak3',
  earnedAt: '2027-01-07T23:00:00.000Z',
  celebrated: true,
};

/** Launches on Monday 11 January, after `streak` consecutive on-time nights. */
function renderWithStreak(streak, stateOptions = {}) {
  return renderApp({
    state: buildPersistedState({
      history: buildHistory(streak, '2027-01-10'),
      ...stateOptions,
    }),
  });
}

function renderPremiumWithStreakOf6() {
  return renderWithStreak(6, {
    entitlement: buildEntitlement(),
    milestones: [CELEBRATED_STREAK_3],
  });
}

async function completeNight(app, checkInTime = '2027-01-11T22:34') {
  await app.advanceTo(checkInTime);
  await app.press('Get Into Bed');
  await app.passBedCheck();
  await app.advanceBy(6 * 60_000);
}

async function relaunchAt(app, time) {
  app.kill();
  await app.advanceTo(time);
  await app.launch();
}

function getStreakChip(text) {
  return screen.getByRole('button', {name: `Streak: ${text}`});
}

describe('the streak', () => {
  it('check 9: is 0 after the third night rings for 3 hours', async () => {
    const app = await renderWithStreak(2);

    await app.advanceTo('2027-01-12T01:30');

    expect(getStoredNights(app.phone).at(-1).state).toBe('missed');
    expect(getStreakChip('0 nights')).toBeVisible();
  });

  it('is unchanged while the night still rings', async () => {
    const app = await renderWithStreak(2);

    await app.advanceTo('2027-01-12T01:29');
    await app.press('Close');

    expect(getStreakChip('2 nights')).toBeVisible();
  });

  it.each([
    ['23:00', '3 nights'],
    ['23:01', '0 nights'],
  ])('after a check-in at %s is %s', async (time, expected) => {
    const app = await renderWithStreak(2);

    await completeNight(app, `2027-01-11T${time}`);
    await relaunchAt(app, '2027-01-12T08:00');

    expect(getStreakChip(expected)).toBeVisible();
  });

  it('continues over days without a bedtime', async () => {
    const app = await renderApp({
      state: buildPersistedState({
        schedules: [buildSchedule({days: [1, 2, 3, 4, 5]})],
        history: buildHistory(2, '2027-01-08'),
      }),
    });

    await completeNight(app);
    await relaunchAt(app, '2027-01-12T08:00');

    expect(getStreakChip('3 nights')).toBeVisible();
  });
});

describe('a milestone', () => {
  it('check 10: is celebrated on Home after the seventh night on time', async () => {
    const app = await renderPremiumWithStreakOf6();

    await completeNight(app);
    await relaunchAt(app, '2027-01-12T08:00');

    expect(screen.getByRole('heading', CELEBRATION)).toBeVisible();
    expect(getStreakChip('7 nights')).toBeVisible();
  });

  it('check 10: appears only once', async () => {
    const app = await renderPremiumWithStreakOf6();
    await completeNight(app);
    await relaunchAt(app, '2027-01-12T08:00');
    await app.press('Keep it going');

    await completeNight(app, '2027-01-12T22:34');
    await relaunchAt(app, '2027-01-13T08:00');

    expect(screen.queryByRole('heading', CELEBRATION)).toBeNull();
    expect(getStoredState(app.phone).milestones.map(({kind}) => kind)).toEqual([
      'streak3',
      'streak7',
    ]);
  });

  it('is not celebrated in the dark after the fade', async () => {
    const app = await renderPremiumWithStreakOf6();

    await completeNight(app);

    expect(getStoredState(app.phone).milestones).toHaveLength(2);
    expect(
      screen.queryByRole('heading', {
        ...CELEBRATION,
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  it('is celebrated when the app returns to the foreground in the morning', async () => {
    const app = await renderPremiumWithStreakOf6();
    await completeNight(app);
    await app.moveToBackground();

    await app.advanceTo('2027-01-12T08:00');
    await app.moveToForeground();

    expect(screen.getByRole('heading', CELEBRATION)).toBeVisible();
  });

  it('is recorded for a free user', async () => {
    const app = await renderWithStreak(2);

    await completeNight(app);

    expect(getStoredState(app.phone).milestones).toMatchObject([
      {kind: 'streak3'},
    ]);
  });

  it('is not earned by a skipped night', async () => {
    const overrides = {
      items: [
        {date: '2027-01-11', scheduleId: buildSchedule().id, skipped: true},
      ],
      pause: null,
    };
    const app = await renderWithStreak(2, {overrides});

    await app.advanceTo('2027-01-12T08:00');

    expect(getStoredNights(app.phone).at(-1).state).toBe('skipped');
    expect(getStoredState(app.phone).milestones).toEqual([]);
  });
});
