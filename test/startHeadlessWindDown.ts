import type {Settings, WindDownType} from '../src/domain/types';
import {checkIn} from '../src/redux/thunks/alarm';
import {buildEntitlement, buildPersistedState, buildSchedule} from './builders';
import {createTestPhone} from './createTestPhone';
import type {FakePhone} from './fakes/createFakePhone';
import {launchStore} from './launchStore';

const BEDTIME = new Date('2027-01-11T22:30Z');

interface HeadlessWindDownOptions {
  type?: WindDownType;
  settings?: Partial<Settings>;
  /** Runs before the check-in. */
  preparePhone?: (phone: FakePhone) => void;
}

/** Checks in at bedtime with no screen mounted, then locks the phone, which stops the app's timers. */
export async function startHeadlessWindDown({
  type = 'breathing',
  settings,
  preparePhone,
}: HeadlessWindDownOptions = {}) {
  const phone = createTestPhone({
    state: buildPersistedState({
      schedules: [buildSchedule({defaultWindDown: type})],
      entitlement: buildEntitlement(),
      settings,
    }),
  });
  const store = await launchStore(phone);
  await phone.clock.advanceTo(BEDTIME);
  preparePhone?.(phone);
  store.dispatch(checkIn('camera'));
  await phone.clock.advanceBy(0);
  phone.lifecycle.setForeground(false);

  return {
    phone,
    store,
    getSession: () => store.getState().playback.session,
    advanceSeconds: (seconds: number) => phone.clock.advanceBy(seconds * 1000),
    /** Returns `[seconds since check-in, text]` for every spoken cue. */
    getSpokenCues: () =>
      phone.speech.utterances.map(({startedAt, text}) => [
        (startedAt.getTime() - BEDTIME.getTime()) / 1000,
        text,
      ]),
  };
}
