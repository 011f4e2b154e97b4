import {buildHistory} from '../../test/builders';
import {buildNotificationPlan} from './notificationPlan';

function buildPlan(changes = {}) {
  return buildNotificationPlan({
    nights: buildHistory(14, '2027-01-24', () => ({state: 'pending'})),
    advanceNoticeMinutes: 30,
    silencedUntil: null,
    testRingAt: null,
    ...changes,
  });
}

it('holds 60 notifications', () => {
  expect(buildPlan()).toHaveLength(60);
});

it('holds the whole chain of the next night', () => {
  const rings = buildPlan().filter(
    ({kind, bedtime}) => kind === 'ring' && bedtime.startsWith('2027-01-11'),
  );

  expect(rings).toHaveLength(31);
});

it('holds the first ring of all 14 nights', () => {
  const firstRings = buildPlan().filter(
    ({triggerAt, bedtime}) => triggerAt === bedtime,
  );

  expect(firstRings).toHaveLength(14);
});

it('marks the chronologically last notification', () => {
  const plan = buildPlan().sort((a, b) =>
    a.triggerAt.localeCompare(b.triggerAt),
  );

  expect(plan.filter(({kind}) => kind === 'lastRing')).toEqual([plan.at(-1)]);
});

it('leaves out the rings before the end of a silence', () => {
  const [first] = buildPlan({silencedUntil: '2027-01-11T22:31:30.000Z'});

  expect(first.triggerAt).toBe('2027-01-11T22:35:00.000Z');
});
