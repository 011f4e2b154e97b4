import type {LucideIcon} from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {PermissionKind} from '../../domain/types';

export const PERMISSION_ICONS: Record<PermissionKind, LucideIcon> = {
  notifications: BellRing,
  exactAlarms: AlarmClock,
  alarmChannel: Volume2,
  notificationSound: Volume2,
  fullScreenAlarm: Smartphone,
  batteryExemption: BatteryCharging,
  camera: ScanFace,
  screenTime: Hourglass,
};
