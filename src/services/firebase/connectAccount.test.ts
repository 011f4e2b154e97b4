/**
 * This environment resolves Firebase's CommonJS builds, which need no transform.
 * @jest-environment node
 */
import {inMemoryPersistence} from 'firebase/auth';
import {URL as ReactNativeUrl} from 'react-native/Libraries/Blob/URL';
import {connectAccount} from './connectAccount';

// test/setup.ts calls this function of the default environment.
global.setProcessTimeZone = jest.fn();

afterEach(() => jest.restoreAllMocks());

it("calls the project's deployed function under React Native's URL class", async () => {
  jest.spyOn(global, 'URL').mockImplementation(url => new ReactNativeUrl(url));
  const fetchMock = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue(Response.json({result: null}));
  const account = connectAccount(
    {projectId: 'demo-bedward', apiKey: 'test'},
    inMemoryPersistence,
  );

  await account.requestCode('sam@example.com');

  expect(fetchMock).toHaveBeenCalledWith(
    'https://us-central1-demo-bedward.cloudfunctions.net/requestCode',
    expect.objectContaining({method: 'POST'}),
  );
});
