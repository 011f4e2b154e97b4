import postures from '../../test/fixtures/postures.json';
import {
  advanceCheck,
  classifyPosture,
  HOLD_DURATION_MS,
  INITIAL_PROGRESS,
} from './bedCheck';

/** Feeds one verdict every `intervalMs`. */
function runCheck(verdicts, intervalMs = 100) {
  return verdicts.reduce(
    (progress, verdict, index) =>
      advanceCheck(progress, verdict, index * intervalMs),
    INITIAL_PROGRESS,
  );
}

function repeatVerdict(verdict, count) {
  return Array(count).fill(verdict);
}

it.each(postures)('classifies: $description', ({expected, ...sample}) => {
  expect(classifyPosture(sample)).toBe(expected);
});

it('treats NaN gravity as unavailable', () => {
  const sample = {...postures[0], gravity: {x: NaN, y: 0, z: 9.81}};

  expect(classifyPosture(sample)).toBe('gravityUnavailable');
});

it('completes the hold after 3 seconds of lying', () => {
  expect(runCheck(repeatVerdict('lying', 31)).hold.heldMs).toBe(
    HOLD_DURATION_MS,
  );
});

it('loses no time when every fifth frame is dropped', () => {
  const verdicts = repeatVerdict('lying', 31).map((verdict, index) =>
    index % 5 === 4 ? 'noFace' : verdict,
  );

  expect(runCheck(verdicts).hold.heldMs).toBe(HOLD_DURATION_MS);
});

it('resets the hold after more than a second without lying', () => {
  const verdicts = [
    ...repeatVerdict('lying', 20),
    ...repeatVerdict('upright', 10),
    'lying',
  ];

  expect(runCheck(verdicts).hold.heldMs).toBe(0);
});

it('counts at most 250 ms for each sample', () => {
  expect(runCheck(repeatVerdict('lying', 5), 900).hold.heldMs).toBe(1000);
});

it('keeps the hint through one misread frame', () => {
  const verdicts = [...repeatVerdict('upright', 10), 'noFace'];

  expect(runCheck(verdicts).hint).toBe('upright');
});

it('keeps the light on once it has revealed a face', () => {
  const verdicts = [...repeatVerdict('noFace', 30), 'upright'];

  expect(runCheck(verdicts).needsLight).toBe(true);
});
