import fc from 'fast-check';
import {addDays} from '../../src/domain/localDate';
import {DEFAULT_DRAFT} from '../../src/domain/scheduleForm';
import {selectPendingNight} from '../../src/redux/selectors/nights';
import {entitlementVerified} from '../../src/redux/slices/account';
import {lockSelectionChanged} from '../../src/redux/slices/lockSelection';
import {pauseChanged} from '../../src/redux/slices/overrides';
import {scheduleDeleted} from '../../src/redux/slices/schedules';
import {checkIn} from '../../src/redux/thunks/alarm';
import {unlockForEmergency} from '../../src/redux/thunks/lock';
import {saveSchedule} from '../../src/redux/thunks/schedules';
import {
  moveNight,
  pauseSchedules,
  setNightSkipped,
} from '../../src/redux/thunks/tonight';
import {buildEntitlement, buildLockSelection} from '../builders';
import {setTimeZone} from '../timeZone';
import {MINUTE_MS} from './BedtimeModel';
import type {Simulation} from './Simulation';

const DAY_MS = 24 * 60 * MINUTE_MS;

export const TIME_ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
];

/** The times of the first and the second schedule. They stay 3 hours apart after any move. */
const EVENING_TIMES = ['21:00', '22:30', '23:45', '00:30', '01:30', '02:30'];
const AFTERNOON_TIMES = ['12:00', '13:30'];

type Step = {run: (simulation: Simulation) => Promise<void>};

/** Returns an arbitrary step that prints its name and value in a counterexample. */
function defineStep<Value>(
  name: string,
  arbitrary: fc.Arbitrary<Value>,
  run: (simulation: Simulation, value: Value) => unknown,
): fc.Arbitrary<Step> {
  return arbitrary.map(value => ({
    run: async simulation => void (await run(simulation, value)),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
}

/** Like `defineStep`, for something that the user does in the open app. */
function defineAppStep<Value>(
  name: string,
  arbitrary: fc.Arbitrary<Value>,
  run: (simulation: Simulation, value: Value) => unknown,
) {
  return defineStep(name, arbitrary, (simulation, value) =>
    simulation.useApp(() => run(simulation, value)),
  );
}

const noValue = fc.constant(null);

export const saveScheduleStep = defineAppStep(
  'saveSchedule',
  fc.record({
    time: fc.constantFrom(...EVENING_TIMES, ...AFTERNOON_TIMES),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 3}),
    snoozeMinutes: fc.integer({min: 1, max: 10}),
    lockMinutes: fc.constantFrom(30, 120, 480, 600),
  }),
  ({store, model}, changes) => {
    const isEvening = ({time}) => EVENING_TIMES.includes(time);
    const existing = store
      .getState()
      .schedules.find(schedule => isEvening(schedule) === isEvening(changes));
    store.dispatch(saveSchedule({...DEFAULT_DRAFT, ...changes}, existing));
    model.schedules = store.getState().schedules;
    if (existing && existing.time !== changes.time) {
      [...model.shiftMinutesById.keys()]
        .filter(id => id.startsWith(existing.id))
        .forEach(id => model.shiftMinutesById.delete(id));
    }
  },
);

/** A day count of -8 is an immediate lapse. */
export const changeEntitlementStep = defineAppStep(
  'changeEntitlement',
  fc.constantFrom(-8, -5, 3, 400),
  ({store, model, phone, nowMs}, dayCount) => {
    const expiresAt = new Date(nowMs + dayCount * DAY_MS).toISOString();
    store.dispatch(entitlementVerified(buildEntitlement({expiresAt})));
    store.dispatch(lockSelectionChanged(buildLockSelection()));
    phone.appLocker.setSelection(buildLockSelection());
    model.premiumEndMs = nowMs + (dayCount + 7) * DAY_MS;
  },
);

const userSteps = [
  saveScheduleStep,
  changeEntitlementStep,
  defineAppStep('open', noValue, () => {}),
  defineAppStep('emergencyUnlock', noValue, ({store}) =>
    store.dispatch(unlockForEmergency()),
  ),
  defineAppStep('deleteSchedule', noValue, ({store, model}) => {
    store.dispatch(scheduleDeleted(model.schedules.at(-1)?.id));
    model.schedules = model.schedules.slice(0, -1);
  }),
  defineAppStep('toggleSkip', noValue, ({store, model}) => {
    const {upcoming} = store.getState().nights;
    const [night] = upcoming;
    if (night) {
      const isSkipped = !model.skippedIds.has(night.id);
      for (const {id} of upcoming.filter(({date}) => date === night.date)) {
        model.skippedIds[isSkipped ? 'add' : 'delete'](id);
      }
      store.dispatch(setNightSkipped(night, isSkipped));
    }
  }),
  defineAppStep(
    'move',
    fc.integer({min: -8, max: 8}),
    ({store, model}, stepCount) => {
      const night = selectPendingNight(store.getState());
      if (night && store.dispatch(moveNight(night, stepCount * 15)) === null) {
        model.shiftMinutesById.set(night.id, stepCount * 15);
      }
    },
  ),
  defineAppStep(
    'pause',
    fc.constantFrom(0, 2, 20, 89),
    ({store, model, nightDate}, dayCount) => {
      model.pause = {
        firstDate: nightDate,
        lastDate: addDays(nightDate, dayCount),
      };
      store.dispatch(pauseSchedules(model.pause.lastDate));
    },
  ),
  defineAppStep('resume', noValue, ({store, model}) => {
    model.pause = null;
    store.dispatch(pauseChanged(null));
  }),
];

const phoneSteps = [
  defineStep('kill', noValue, ({phone}) => phone.killApp()),
  defineStep('reboot', noValue, ({phone}) => phone.reboot()),
  defineStep(
    'waitMinutes',
    fc.integer({min: 1, max: 45}),
    (simulation, minutes) => simulation.wait(minutes * MINUTE_MS),
  ),
  defineStep(
    'leaveForDays',
    fc.constantFrom(0.3, 1, 3, 16),
    (simulation, dayCount) => {
      simulation.phone.lifecycle.setForeground(false);
      return simulation.wait(dayCount * DAY_MS);
    },
  ),
  defineStep(
    'changeZone',
    fc.constantFrom(...TIME_ZONES),
    (simulation, zone) => {
      setTimeZone(zone);
      return simulation.useApp();
    },
  ),
  defineStep(
    'changeClock',
    fc.constantFrom(-2880, -200, -20, 20, 200, 2880),
    async (simulation, minutes) => {
      const timeMs = simulation.nowMs + minutes * MINUTE_MS;
      simulation.phone.killApp();
      simulation.forgetNightsAfter(timeMs);
      await simulation.phone.clock.setTime(new Date(timeMs));
      await simulation.useApp();
    },
  ),
];

const bedtimeStep = defineStep(
  'reachBedtime',
  fc.record({
    offsetMinutes: fc.constantFrom(-100, -1, 0, 7, 45, 179, 181),
    checksIn: fc.boolean(),
  }),
  async (simulation, {offsetMinutes, checksIn}) => {
    await simulation.waitForBedtime(offsetMinutes);
    await simulation.useApp(
      () => checksIn && simulation.store.dispatch(checkIn('camera')),
    );
  },
);

export const anyStep = fc.oneof(...userSteps, ...phoneSteps, {
  arbitrary: bedtimeStep,
  weight: 8,
});
