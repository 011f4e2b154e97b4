import {
  buildEntitlement,
  buildHistory,
  buildLockSelection,
  buildPersistedState,
  type PersistedStateOptions,
} from './builders';
import {createTestPhone} from './createTestPhone';
import {installApp} from './renderApp';

/** Launches the app for a premium user with 6 locked apps and a streak of 2. */
export async function renderLockingApp({
  now = '2027-01-11T20:00',
  ...options
}: PersistedStateOptions & {now?: string} = {}) {
  const state = buildPersistedState({
    entitlement: buildEntitlement(),
    history: buildHistory(2, '2027-01-10'),
    lockSelection: buildLockSelection(),
    ...options,
  });
  const app = installApp(createTestPhone({now, state}));
  await app.launch();
  return app;
}
