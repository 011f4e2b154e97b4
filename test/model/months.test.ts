import fc from 'fast-check';
import {setTimeZone} from '../timeZone';
import {Simulation} from './Simulation';
import {
  anyStep,
  changeEntitlementStep,
  saveScheduleStep,
  TIME_ZONES,
} from './steps';

const SEED = Number(process.env.MODEL_SEED ?? 20270111);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 12);
const TIMEOUT_MS = 30 * 60_000;

const scenario = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  timeZone: fc.constantFrom(...TIME_ZONES),
  // Each start is shortly before the clock changes of a season.
  now: fc.constantFrom(
    '2027-03-05T12:00Z',
    '2027-09-25T12:00Z',
    '2027-10-24T12:00Z',
  ),
  setupSteps: fc.tuple(changeEntitlementStep, saveScheduleStep),
  steps: fc.array(anyStep, {maxLength: 80, size: 'max'}),
});

it(
  'holds the alarm, lock and history invariants through random months',
  async () => {
    await fc.assert(
      fc.asyncProperty(
        scenario,
        async ({timeZone, setupSteps, steps, ...phone}) => {
          setTimeZone(timeZone);
          const simulation = new Simulation(phone);

          for (const step of [...setupSteps, ...steps]) {
            await step.run(simulation);
            simulation.expectInvariants();
          }
        },
      ),
      {seed: SEED, numRuns: RUN_COUNT},
    );
  },
  TIMEOUT_MS,
);
