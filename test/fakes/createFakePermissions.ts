import type {
  PermissionKind,
  PermissionStatus,
  PhonePlatform,
} from '../../src/domain/types';
import type {Permissions} from '../../src/services/types';

export type PermissionStatuses = Partial<
  Record<PermissionKind, PermissionStatus>
>;
export type PromptAnswer = 'granted' | 'denied';

export const SUPPORTED_PERMISSIONS: Record<PhonePlatform, PermissionKind[]> = {
  ios: ['notifications', 'notificationSound', 'camera', 'screenTime'],
  android: [
    'notifications',
    'exactAlarms',
    'alarmChannel',
    'fullScreenAlarm',
    'batteryExemption',
    'camera',
  ],
};

export const FRESH_INSTALL_PERMISSIONS: PermissionStatuses = {
  notifications: 'undetermined',
  camera: 'undetermined',
  screenTime: 'undetermined',
};

export interface FakePermissions extends Permissions {
  /** The statuses that were set, whether or not this platform supports them. */
  readonly statuses: PermissionStatuses;
  /** The prompts that were shown, oldest first. */
  readonly prompts: PermissionKind[];
  /** The system settings that were opened, oldest first. */
  readonly openedSettings: PermissionKind[];
  getStatusSync(kind: PermissionKind): PermissionStatus;
  setStatus(kind: PermissionKind, status: PermissionStatus): void;
  /** Sets the user's answer to the prompt for `kind`. The default is `granted`. */
  setPromptAnswer(kind: PermissionKind, answer: PromptAnswer): void;
}

/** A supported permission that is absent from `initialStatuses` is granted. */
export function createFakePermissions(
  platform: PhonePlatform,
  initialStatuses: PermissionStatuses = {},
): FakePermissions {
  const statuses = {...initialStatuses};
  const promptAnswers: PermissionStatuses = {};
  const prompts: PermissionKind[] = [];
  const openedSettings: PermissionKind[] = [];

  function getStatusSync(kind: PermissionKind): PermissionStatus {
    return SUPPORTED_PERMISSIONS[platform].includes(kind)
      ? (statuses[kind] ?? 'granted')
      : 'unsupported';
  }

  return {
    statuses,
    prompts,
    openedSettings,
    getStatusSync,
    getStatus: async kind => getStatusSync(kind),
    async request(kind) {
      const status = getStatusSync(kind);
      if (status === 'undetermined') {
        prompts.push(kind);
        statuses[kind] = promptAnswers[kind] ?? 'granted';
      } else if (status === 'denied') {
        openedSettings.push(kind);
      }
    },
    async openSettings(kind) {
      openedSettings.push(kind);
    },
    setStatus(kind, status) {
      statuses[kind] = status;
    },
    setPromptAnswer(kind, answer) {
      promptAnswers[kind] = answer;
    },
  };
}
