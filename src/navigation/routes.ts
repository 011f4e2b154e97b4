import type {StackScreenProps} from '@react-navigation/stack';

export type RootStackParamList = {
  /** Starts at the first step without params. */
  Onboarding: {stepIndex: number} | undefined;
  Home: undefined;
  Schedules: undefined;
  /** Creates a schedule when `scheduleId` is absent. */
  ScheduleEditor: {scheduleId?: string};
  Alarm: undefined;
  BedCheck: undefined;
  WindDown: undefined;
  LockedApps: undefined;
  EmergencyUnlock: undefined;
  History: undefined;
  Paywall: undefined;
  SignIn: undefined;
  Settings: undefined;
  AlarmReadiness: undefined;
  Legal: {document: 'terms' | 'privacy'};
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, RouteName>;
