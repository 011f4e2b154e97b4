import * as deviceActivity from 'react-native-device-activity';
import {createAppLocker} from './appLocker.ios';

jest.mock('react-native-device-activity', () => ({
  blockSelection: jest.fn(),
  getActivities: jest.fn(),
  resetBlocks: jest.fn(),
  startMonitoring: jest.fn(),
  stopMonitoring: jest.fn(),
  userDefaultsClear: jest.fn(),
  userDefaultsRemove: jest.fn(),
  userDefaultsSet: jest.fn(),
}));

const library = jest.mocked(deviceActivity);
const SHIELD_TITLE = 'Bedtime — locked until 01:30';
const ACTIVITY = {
  name: 'lock-2330-0130',
  start: {hour: 23, minute: 30},
  end: {hour: 1, minute: 30},
};

/** Returns the names of the library functions that were called, in call order. */
function getCallOrder() {
  return Object.entries(library)
    .flatMap(([name, value]) =>
      jest.isMockFunction(value)
        ? value.mock.invocationCallOrder.map(index => ({name, index}))
        : [],
    )
    .sort((first, second) => first.index - second.index)
    .map(call => call.name);
}

beforeEach(() => jest.resetAllMocks());

it('stores the windows as JSON with instants in epoch milliseconds', () => {
  createAppLocker().storeWindows([
    {
      startAt: '2027-01-15T23:30:00.000Z',
      endAt: '2027-01-16T01:30:00.000Z',
      shieldTitle: SHIELD_TITLE,
    },
  ]);

  const [key, json] = library.userDefaultsSet.mock.calls[0];
  expect(key).toBe('lockWindows');
  expect(JSON.parse(json)).toEqual([
    {
      startAt: Date.UTC(2027, 0, 15, 23, 30),
      endAt: Date.UTC(2027, 0, 16, 1, 30),
      shieldTitle: SHIELD_TITLE,
    },
  ]);
});

it('monitors an activity across midnight as one daily interval', async () => {
  await createAppLocker().startActivity(ACTIVITY);

  expect(library.startMonitoring.mock.calls).toEqual([
    [
      'lock-2330-0130',
      {
        intervalStart: {hour: 23, minute: 30},
        intervalEnd: {hour: 1, minute: 30},
        repeats: true,
      },
      [],
    ],
  ]);
});

it('rejects when the system refuses an activity', async () => {
  library.startMonitoring.mockRejectedValue(new Error('excessiveActivities'));

  const result = createAppLocker().startActivity(ACTIVITY);

  await expect(result).rejects.toThrow('excessiveActivities');
});

it('lists the monitored activities', () => {
  library.getActivities.mockReturnValue([ACTIVITY.name]);

  expect(createAppLocker().getActivityNames()).toEqual([ACTIVITY.name]);
});

it('stops only the named activity', () => {
  createAppLocker().stopActivity(ACTIVITY.name);

  expect(library.stopMonitoring).toHaveBeenCalledWith([ACTIVITY.name]);
});

it('shields the saved selection with the given title', () => {
  createAppLocker().lock(SHIELD_TITLE);

  expect(library.userDefaultsSet).toHaveBeenCalledWith(
    'shieldTitle',
    SHIELD_TITLE,
  );
  expect(library.blockSelection).toHaveBeenCalledWith({
    activitySelectionId: 'lockedApps',
  });
});

it('stores the title and empties the blocklist before it locks', () => {
  createAppLocker().lock(SHIELD_TITLE);

  expect(getCallOrder()).toEqual([
    'userDefaultsSet',
    'resetBlocks',
    'blockSelection',
  ]);
});

it('unlocks by resetting the whole blocklist', () => {
  createAppLocker().unlock();

  expect(getCallOrder()).toEqual(['resetBlocks']);
});

it('clears the windows, the activities, the shield and the app group in that order', () => {
  createAppLocker().clear();

  expect(library.userDefaultsRemove).toHaveBeenCalledWith('lockWindows');
  expect(library.stopMonitoring).toHaveBeenCalledWith();
  expect(getCallOrder()).toEqual([
    'userDefaultsRemove',
    'stopMonitoring',
    'resetBlocks',
    'userDefaultsClear',
  ]);
});
