import {NativeModules} from 'react-native';

// Only the native module is mocked, so AsyncStorage's own argument checks run.
const nativeStorage = {
  getAllKeys: jest.fn(callback => callback(null, ['settings'])),
  multiGet: jest.fn((keys, callback) => callback(null, [['settings', '{}']])),
  multiSet: jest.fn((rows, callback) => callback(null)),
  multiRemove: jest.fn((keys, callback) => callback(null)),
};
NativeModules.RNCAsyncStorage = nativeStorage;
const storage = jest.requireActual('./createStorage').createStorage();

it('lists the keys', async () => {
  expect(await storage.getAllKeys()).toEqual(['settings']);
});

it('reads rows', async () => {
  expect(await storage.multiGet(['settings'])).toEqual([['settings', '{}']]);
});

it('rejects a failed read instead of returning no rows', async () => {
  nativeStorage.multiGet.mockImplementationOnce((keys, callback) =>
    callback([{message: 'Row too big'}]),
  );

  await expect(storage.multiGet(['nights'])).rejects.toThrow('Row too big');
});

it('writes rows', async () => {
  await storage.multiSet([['settings', '{}']]);

  expect(nativeStorage.multiSet.mock.lastCall[0]).toEqual([['settings', '{}']]);
});

it('accepts a write of no rows', async () => {
  await expect(storage.multiSet([])).resolves.toBeUndefined();
});

it('rejects a failed write', async () => {
  nativeStorage.multiSet.mockImplementationOnce((rows, callback) =>
    callback([{message: 'Disk full'}]),
  );

  await expect(storage.multiSet([['a', '1']])).rejects.toThrow('Disk full');
});

it('removes rows', async () => {
  await storage.multiRemove(['settings']);

  expect(nativeStorage.multiRemove.mock.lastCall[0]).toEqual(['settings']);
});
