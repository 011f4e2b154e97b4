import type {LucideIcon} from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Hand from 'lucide-react-native/icons/hand';
import ScanHeart from 'lucide-react-native/icons/scan-heart';
import Wind from 'lucide-react-native/icons/wind';
import type {WindDownType} from '../../../domain/types';

export const WIND_DOWN_ICONS: Record<WindDownType, LucideIcon> = {
  breathing: Wind,
  bodyScan: ScanHeart,
  muscleRelax: Hand,
  sounds: CloudRain,
};
