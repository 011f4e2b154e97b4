import {screen} from '@testing-library/react-native';
import {MILESTONE_KINDS} from '../../src/domain/types';
import {
  buildEntitlement,
  buildHistory,
  buildNight,
  buildPersistedState,
} from '../builders';
import {renderApp} from '../renderApp';

const LAST_DATE = '2027-01-10';

function buildPremium(milestoneKinds = MILESTONE_KINDS) {
  return {
    entitlement: buildEntitlement(),
    milestones: milestoneKinds.map(kind => ({
      id: kind,
      kind,
      earnedAt: '2027-01-01T00:00:00.000Z',
      celebrated: true,
    })),
  };
}

async function openHistory(history, stateOptions = {}) {
  const app = await renderApp({
    state: buildPersistedState({history, ...stateOptions}),
  });
  await app.press('History');
  return app;
}

function getRowLabels() {
  return screen.queryAllByRole('listitem').map(row => row.props['aria-label']);
}

describe('the list', () => {
  it('shows the empty message without a night', async () => {
    await openHistory([]);

    expect(
      screen.getByRole('heading', {name: 'Your first night will appear here'}),
    ).toBeVisible();
  });

  it('shows the times, lateness, check method and wind-down of a night', async () => {
    await openHistory([
      buildNight({checkMethod: 'manual', windDown: 'bodyScan'}),
    ]);

    expect(
      screen.getByText('22:30 → 22:34 · Manual · Body scan'),
    ).toBeVisible();
    expect(getRowLabels()).toEqual([
      'Sunday 10 Jan, 4 min late, Bedtime 22:30, in bed 22:34, Manual, Body scan',
    ]);
  });

  it.each([
    ['missed', 'Sunday 10 Jan, Missed, Bedtime 22:30'],
    ['skipped', "Sunday 10 Jan, Skipped, Doesn't affect your streak"],
    ['paused', "Sunday 10 Jan, Paused, Doesn't affect your streak"],
  ])('describes a %s night', async (state, expected) => {
    await openHistory([buildNight({state})]);

    expect(getRowLabels()).toEqual([expected]);
  });

  it('keeps the local times of a night in another time zone', async () => {
    await openHistory([
      buildNight({
        scheduledAt: '2027-01-11T03:30:00.000Z',
        utcOffsetMinutes: -300,
      }),
    ]);

    expect(screen.getByText(/^22:30 → 22:34/)).toBeVisible();
  });

  it('notes an emergency unlock', async () => {
    await openHistory([buildNight({unlockedAt: '2027-01-10T23:53:00.000Z'})]);

    expect(screen.getByText('Emergency unlock at 23:53')).toBeVisible();
  });

  it('is newest first across years', async () => {
    await openHistory(buildHistory(3, '2027-01-01'));

    expect(getRowLabels().map(label => label.split(',')[0])).toEqual([
      'Friday 1 Jan',
      'Thursday 31 Dec',
      'Wednesday 30 Dec',
    ]);
  });

  it('mounts at most 30 of 3,650 rows at first', async () => {
    await openHistory(buildHistory(3650, LAST_DATE), buildPremium());

    expect(screen.getAllByRole('listitem').length).toBeLessThanOrEqual(30);
  });
});

describe('for a free user', () => {
  it('check 11: shows 7 of 10 nights, with the rest behind the upsell', async () => {
    await openHistory(buildHistory(10, LAST_DATE));

    expect(getRowLabels()).toHaveLength(7);
    expect(
      screen.getByRole('heading', {name: '3 earlier nights'}),
    ).toBeVisible();
  });

  it('has no upsell with 7 nights', async () => {
    await openHistory(buildHistory(7, LAST_DATE));

    expect(
      screen.queryByRole('button', {name: 'Unlock with Premium'}),
    ).toBeNull();
  });

  it.each([
    'Unlock with Premium',
    'Best streak, Premium',
    'Milestones, Premium',
  ])('opens the paywall from "%s"', async name => {
    const app = await openHistory(buildHistory(10, LAST_DATE));

    await app.press(name);

    expect(
      screen.getByRole('heading', {name: 'Bedward Premium'}),
    ).toBeVisible();
  });

  it('shows the whole current streak', async () => {
    await openHistory(buildHistory(10, LAST_DATE));

    expect(screen.getByLabelText('Current streak, 10')).toBeVisible();
  });

  it('charts only the visible nights', async () => {
    await openHistory(
      buildHistory(10, LAST_DATE, index => ({lateMinutes: index})),
    );

    expect(
      screen.getByRole('img', {
        name: 'Minutes late, oldest night first: 3, 4, 5, 6, 7, 8, 9',
      }),
    ).toBeVisible();
  });

  it('marks only the visible nights in the calendar', async () => {
    const app = await openHistory(buildHistory(10, LAST_DATE));

    await app.press('Calendar', 'radio');

    expect(
      screen.getAllByRole('img', {
        name: /Jan, On time$/,
        includeHiddenElements: true,
      }),
    ).toHaveLength(7);
  });
});

describe('for a premium user', () => {
  it('shows all of 10 nights', async () => {
    await openHistory(buildHistory(10, LAST_DATE), buildPremium());

    expect(getRowLabels()).toHaveLength(10);
  });

  it('shows the best streak', async () => {
    await openHistory(
      buildHistory(10, LAST_DATE, index =>
        index === 6 ? {state: 'missed'} : {},
      ),
      buildPremium(),
    );

    expect(screen.getByLabelText('Best streak, 6')).toBeVisible();
  });

  it('tells earned milestones from the others', async () => {
    await openHistory(buildHistory(3, LAST_DATE), buildPremium(['streak3']));

    expect(screen.getByRole('img', {name: '3 in a row, earned'})).toBeVisible();
    expect(screen.getAllByRole('img', {name: /not earned yet/})).toHaveLength(
      4,
    );
  });

  it('counts the on-time nights of the last 30', async () => {
    await openHistory(
      buildHistory(40, LAST_DATE, index => ({
        lateMinutes: index % 10 === 0 ? 45 : 5,
      })),
      buildPremium(),
    );

    expect(screen.getByText('On time 27 of the last 30 nights')).toBeVisible();
  });
});

describe('the encouragement', () => {
  it('shows after a broken streak', async () => {
    await openHistory([buildNight({state: 'missed'})]);

    expect(screen.getByText('Every night is a fresh start')).toBeVisible();
  });

  it('is absent after a skipped night', async () => {
    await openHistory([buildNight({state: 'skipped'})]);

    expect(screen.queryByText('Every night is a fresh start')).toBeNull();
  });
});

describe('the calendar', () => {
  it('names each outcome', async () => {
    const changes = [
      {},
      {lateMinutes: 45},
      {state: 'missed'},
      {state: 'skipped'},
      {state: 'paused'},
    ];
    const app = await openHistory(
      buildHistory(5, LAST_DATE, index => changes[index]),
    );

    await app.press('Calendar', 'radio');

    expect(
      screen
        .getAllByRole('img', {name: /Jan, /})
        .map(cell => cell.props['aria-label']),
    ).toEqual([
      'Wednesday 6 Jan, On time',
      'Thursday 7 Jan, Late',
      'Friday 8 Jan, Missed',
      'Saturday 9 Jan, Skipped',
      'Sunday 10 Jan, Paused',
    ]);
  });

  it('pages back as far as the month of the first night', async () => {
    const app = await openHistory(buildHistory(20, LAST_DATE), buildPremium());
    await app.press('Calendar', 'radio');

    await app.press('Previous month');

    expect(screen.getByRole('heading', {name: 'December 2026'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Previous month'})).toBeDisabled();
  });
});
