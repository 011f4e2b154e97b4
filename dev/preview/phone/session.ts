import {getLocalDate, toInstant} from '../../../src/domain/localDate';
import type {AccountUser, LockSelection} from '../../../src/domain/types';
import type {ServerEntitlement} from '../../../src/domain/account';
import type {Purchase} from '../../../test/fakes/testReceipts';
import type {FakeLocale} from '../../../test/fakes/createFakeDevice';
import type {PermissionStatuses} from '../../../test/fakes/createFakePermissions';
import {
  createFakePhone,
  type FakePhone,
} from '../../../test/fakes/createFakePhone';
import {serializeState} from '../../../test/serializeState';
import {SCENARIOS} from '../../scenarios/scenarios';
import type {Scenario} from '../../scenarios/types';
import type {PreviewOptions} from '../options';

const STORAGE_KEY = 'bedward-preview';
const DEFAULT_LAUNCH_TIME = '21:14';

/** What a page reload keeps. The app plans its notifications and locks again at launch. */
interface SavedSession {
  scenario: string;
  backend: PreviewOptions['backend'];
  now: string;
  rows: [string, string][];
  permissions: PermissionStatuses;
  locale: FakeLocale;
  lockSelection: LockSelection | null;
  purchase: Purchase | null;
  /** The fake server's record of the signed-in user. */
  user: AccountUser | null;
  entitlement?: ServerEntitlement;
}

interface Session {
  phone: FakePhone;
  backend: PreviewOptions['backend'];
}

function startScenario(options: PreviewOptions): Session {
  const scenario: Scenario = SCENARIOS[options.scenario];
  const today = options.date ?? getLocalDate(new Date());
  const phone = createFakePhone({
    now: toInstant(today, scenario.time ?? DEFAULT_LAUNCH_TIME),
    platform: options.platform,
    permissions: scenario.permissions,
  });
  const state = scenario.buildState?.(today);
  if (state) {
    serializeState(state).forEach(row => phone.storage.rows.set(...row));
    phone.appLocker.setSelection(state.lockSelection);
  }
  const {user, entitlement} = state?.account ?? {};
  if (user) {
    phone.account.seedSession(user, entitlement ?? undefined);
  }
  scenario.preparePhone?.(phone);
  return {phone, backend: user ? 'fake' : options.backend};
}

function restoreSession(saved: SavedSession, options: PreviewOptions): Session {
  const phone = createFakePhone({
    now: saved.now,
    platform: options.platform,
    permissions: saved.permissions,
  });
  saved.rows.forEach(row => phone.storage.rows.set(...row));
  phone.deviceSettings.setLocale(saved.locale);
  phone.appLocker.setSelection(saved.lockSelection);
  phone.billing.storeAccount.purchase = saved.purchase;
  if (saved.user) {
    phone.account.seedSession(saved.user, saved.entitlement);
  }
  return {phone, backend: saved.backend};
}

/** Resumes the saved session if it began as `options.scenario`; otherwise starts that scenario. */
export function openSession(options: PreviewOptions): Session {
  const saved: SavedSession | null = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? 'null',
  );
  if (saved?.scenario === options.scenario) {
    return restoreSession(saved, options);
  }
  clearSession();
  return startScenario(options);
}

export function saveSession({phone, backend}: Session, scenario: string): void {
  const user = phone.account.getSessionUser();
  const saved: SavedSession = {
    scenario,
    backend,
    now: phone.clock.now().toISOString(),
    rows: [...phone.storage.rows],
    permissions: phone.permissions.statuses,
    locale: phone.deviceSettings.getLocaleSettings(),
    lockSelection: phone.appLocker.getSelection(),
    purchase: phone.billing.storeAccount.purchase,
    user,
    entitlement: phone.account.server.entitlementsByUserId.get(user?.id ?? ''),
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(saved));
}

/** Also removes the Firebase session. */
export function clearSession(): void {
  localStorage.clear();
}
