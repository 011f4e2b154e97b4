import {screen} from '@testing-library/react-native';
import {buildHistory, buildPersistedState} from '../builders';
import {getStoredNights, getStoredState} from '../createTestPhone';
import {renderApp} from '../renderApp';

const YEAR_ROW_KEY = 'bedward:nights:2026';
const history = buildHistory(200, '2027-01-10');

/** Returns a closed app with 200 stored nights and its alarms set. */
async function installUsedApp() {
  const app = await renderApp({state: buildPersistedState({history})});
  app.kill();
  app.phone.storage.writes.length = 0;
  app.phone.notifier.calls.length = 0;
  return app;
}

function truncateYearRow({rows}) {
  rows.set(YEAR_ROW_KEY, rows.get(YEAR_ROW_KEY).slice(0, 5000));
}

it.each([
  ['is slow', storage => (storage.latencyMs = 60_000), 'Opening your nights'],
  ['fails', storage => (storage.failsReads = true), "Can't open your nights"],
  ['returns truncated JSON', truncateYearRow, 'Some data is damaged'],
  [
    'returns another shape',
    ({rows}) => rows.set('bedward:main', '{"formatVersion":1,"schedules":7}'),
    'Some data is damaged',
  ],
  [
    'returns a newer format',
    ({rows}) => rows.set('bedward:main', '{"formatVersion":2}'),
    'Update Bedward',
  ],
])(
  'changes nothing and tells the user when the read %s',
  async (_name, arrange, title) => {
    const app = await installUsedApp();
    arrange(app.phone.storage);

    await app.launch();
    await app.moveToBackground();
    await app.moveToForeground();
    await app.advanceBy(20_000);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.phone.storage.writes).toEqual([]);
    expect(app.phone.notifier.calls).toEqual([]);
  },
);

it('opens every night after a slow read', async () => {
  const app = await installUsedApp();
  app.phone.storage.latencyMs = 10_000;

  await app.launch();
  await app.advanceBy(30_000);

  expect(
    screen.getByRole('button', {name: 'Streak: 200 nights'}),
  ).toBeOnTheScreen();
});

it('opens every night on Retry after a failed read', async () => {
  const app = await installUsedApp();
  app.phone.storage.failsReads = true;
  await app.launch();

  app.phone.storage.failsReads = false;
  await app.press('Retry');

  expect(
    screen.getByRole('button', {name: 'Streak: 200 nights'}),
  ).toBeOnTheScreen();
});

it('keeps a damaged row under another key before continuing without it', async () => {
  const app = await installUsedApp();
  const {rows} = app.phone.storage;
  truncateYearRow(app.phone.storage);
  const damagedValue = rows.get(YEAR_ROW_KEY);
  await app.launch();

  await app.press('Continue without it');
  await app.press('Continue');

  expect([...rows.values()]).toContain(damagedValue);
  expect(getStoredNights(app.phone)).toHaveLength(10);
  expect(
    screen.getByRole('button', {name: 'Tonight, 22:30'}),
  ).toBeOnTheScreen();
});

describe('a failed write', () => {
  async function skipTonightWithoutStorage() {
    const app = await renderApp();
    app.phone.storage.failsWrites = true;
    await app.press('Tonight, 22:30');
    await app.press(/^Skip tonight/);
    return app;
  }

  it('shows on Home', async () => {
    await skipTonightWithoutStorage();

    expect(screen.getByText("Changes aren't saved")).toBeOnTheScreen();
  });

  it('is retried by itself', async () => {
    const app = await skipTonightWithoutStorage();

    app.phone.storage.failsWrites = false;
    await app.advanceBy(30_000);

    expect(getStoredState(app.phone).overrides.items).toHaveLength(1);
    expect(screen.queryByText("Changes aren't saved")).toBeNull();
  });
});
