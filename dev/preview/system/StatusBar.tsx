import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ReactElement} from 'react';
import type {Simulator} from '../phone/createSimulator';

export function StatusBar({simulator}: {simulator: Simulator}): ReactElement {
  const NetworkIcon = simulator.connectivity.isOffline() ? Plane : Wifi;
  return (
    <div className="status-bar" aria-hidden>
      <strong>{simulator.formatTime(simulator.phone.clock.now())}</strong>
      <span className="camera-cutout" />
      <span className="status-icons">
        <NetworkIcon size={16} />
        <BatteryMedium size={20} />
      </span>
    </div>
  );
}
