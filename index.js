import {AppRegistry} from 'react-native';
import {createApp} from './src/createApp';
import {createNativeServices} from './src/services/native/createNativeServices';

// Created here and not in the provider: a headless launch renders nothing but needs the store.
const App = createApp(createNativeServices());

AppRegistry.registerComponent('main', () => App);
