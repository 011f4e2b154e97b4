import {Platform} from 'react-native';
import type {Permissions} from '../../types';
import {androidPermissions} from './android';
import {iosPermissions} from './ios';

export function createPermissions(): Permissions {
  const adapters =
    Platform.OS === 'android' ? androidPermissions : iosPermissions;

  return {
    getStatus: async kind => adapters[kind]?.getStatus() ?? 'unsupported',

    async request(kind) {
      const adapter = adapters[kind];
      await (adapter?.request ? adapter.request() : adapter?.openSettings());
    },

    openSettings: async kind => adapters[kind]?.openSettings(),
  };
}
