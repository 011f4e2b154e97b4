import {screen} from '@testing-library/react-native';
import {buildEntitlement, buildHistory, buildPersistedState} from '../builders';
import {createTestPhone, getStoredState} from '../createTestPhone';
import {installApp, renderApp} from '../renderApp';

const user = {id: 'user', email: 'sleeper@example.com'};

async function openSettings() {
  const app = await renderApp();
  await app.press('Settings');
  return app;
}

async function openSettingsSignedIn() {
  const entitlement = buildEntitlement();
  const state = buildPersistedState({
    history: buildHistory(20, '2027-01-10'),
    account: {user, entitlement, pendingReceipts: []},
  });
  const app = installApp(createTestPhone({state}));
  app.phone.account.seedSession(user, entitlement);
  await app.launch();
  await app.press('Settings');
  return app;
}

function getPendingAlerts(app) {
  return new Set(app.phone.notifier.getPending().map(({alert}) => alert));
}

async function getDeliveredNotices(app) {
  await app.stayClosedUntil('2027-01-11T22:29');
  return app.phone.notifier.deliveries.map(({deliveredAt, alert}) => [
    deliveredAt.toISOString().slice(11, 16),
    alert,
  ]);
}

it('previews an alarm sound until the sheet closes', async () => {
  const app = await openSettings();
  await app.press(/^Alarm sound/);

  await app.press(/^Harp/, 'radio');
  expect(app.phone.audioPlayer.getState().trackId).toBe('harp');
  await app.press('Done');

  expect(app.phone.audioPlayer.getState().isPlaying).toBe(false);
});

it('reschedules every ring with a new alarm sound', async () => {
  const app = await openSettings();
  await app.press(/^Alarm sound/);

  await app.press(/^Harp/, 'radio');

  expect(getPendingAlerts(app)).toEqual(new Set(['harp', 'notice']));
});

it('makes every ring a vibration in quiet mode', async () => {
  const app = await openSettings();

  await app.press('Quiet mode', 'switch');

  expect(getPendingAlerts(app)).toEqual(new Set(['vibration', 'notice']));
});

it('stores the cue voice', async () => {
  const app = await openSettings();

  await app.press('Cue voice', 'switch');

  expect(getStoredState(app.phone).settings.voiceCues).toBe(false);
});

it('sends one quiet notice 30 minutes before bedtime by default', async () => {
  const app = await renderApp();

  expect(await getDeliveredNotices(app)).toEqual([['22:00', 'notice']]);
});

it.each([
  ['15 min', [['22:15', 'notice']]],
  ['60 min', [['21:30', 'notice']]],
  ['Off', []],
])('follows the advance notice %s', async (option, expected) => {
  const app = await openSettings();

  await app.press(option, 'radio');

  expect(await getDeliveredNotices(app)).toEqual(expected);
});

it('clears the cached entitlement on signing out', async () => {
  const app = await openSettingsSignedIn();

  await app.press(/^Sign out/);
  await app.press('Yes, sign out');

  expect(getStoredState(app.phone).account.entitlement).toBeNull();
  expect(screen.getByRole('button', {name: /^Sign in/})).toBeOnTheScreen();
});

it('says that deleting the account does not cancel a subscription', async () => {
  const app = await openSettingsSignedIn();

  await app.press('Delete account');

  expect(screen.getByText(/does not cancel a subscription/)).toBeOnTheScreen();
});

it('deletes the account on the server', async () => {
  const app = await openSettingsSignedIn();

  await app.press('Delete account');
  await app.press('Delete my account');

  expect(app.phone.account.server.usersByEmail.size).toBe(0);
  expect(getStoredState(app.phone).account.user).toBeNull();
});

it('stays signed in and says why when the account cannot be deleted', async () => {
  const app = await openSettingsSignedIn();
  app.phone.account.setNetwork('offline');

  await app.press('Delete account');
  await app.press('Delete my account');

  expect(screen.getByText(/Couldn't delete your account/)).toBeOnTheScreen();
  expect(getStoredState(app.phone).account.user).toEqual(user);
});

it('leaves no row, notification or session after Delete all data', async () => {
  const app = await openSettingsSignedIn();

  await app.press('Delete all data');
  await app.press('Delete everything');
  await app.moveToBackground();

  expect([...app.phone.storage.rows.keys()]).toEqual([]);
  expect(app.phone.notifier.getPending()).toEqual([]);
  expect(app.phone.account.getSessionUser()).toBeNull();
  expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});

it('says so when storage refuses to delete', async () => {
  const app = await openSettings();
  app.phone.storage.failsWrites = true;

  await app.press('Delete all data');
  await app.press('Delete everything');

  expect(screen.getByText(/Couldn't delete everything/)).toBeOnTheScreen();
});

it('asks to sign in again when the session ended before the account was deleted', async () => {
  const app = await openSettingsSignedIn();
  await app.phone.account.signOut();

  await app.press('Delete account');
  await app.press('Delete my account');

  expect(screen.getByText(/Sign in again to delete/)).toBeOnTheScreen();
});

it('does not write deleted history back on the next change', async () => {
  const app = await openSettingsSignedIn();
  await app.press('Delete all data');
  await app.press('Delete everything');

  await app.press('Get started');
  await app.press('Set Bedtime');

  expect(getStoredState(app.phone).nights.recordedByYear).toEqual({});
});
