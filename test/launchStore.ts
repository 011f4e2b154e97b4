import {createI18n} from '../src/i18n/createI18n';
import {createStore} from '../src/redux/createStore';
import type {FakePhone, LaunchOptions} from './fakes/createFakePhone';

const {t} = createI18n();

/** Starts a new process with the real store and reconciler, and no screen. */
export async function launchStore(phone: FakePhone, options?: LaunchOptions) {
  const store = createStore(phone.createServices(options), t);
  await phone.clock.advanceBy(0);
  return store;
}
