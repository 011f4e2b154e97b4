import {flushUtcOffsetCache} from './flushUtcOffsetCache';

const HERMES_CACHE_SIZE = 32;

afterEach(() => jest.restoreAllMocks());

it('reads the offset in more years than Hermes has cache entries', () => {
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');

  flushUtcOffsetCache();

  const years = new Set(
    getOffset.mock.contexts.map(date => date.getUTCFullYear()),
  );
  expect(years.size).toBeGreaterThan(HERMES_CACHE_SIZE);
});
