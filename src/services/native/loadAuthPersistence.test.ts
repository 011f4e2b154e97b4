import AsyncStorage from '@react-native-async-storage/async-storage';
import {loadAuthPersistence} from './loadAuthPersistence';

jest.mock('@react-native-async-storage/async-storage', () => ({
  setItem: jest.fn(),
}));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: storage => ({storage}),
}));

it("gives AsyncStorage to Firebase's React Native persistence", () => {
  expect(loadAuthPersistence().storage).toBe(AsyncStorage);
});
