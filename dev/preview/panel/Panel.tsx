import type {ReactElement} from 'react';
import type {PreviewOptions} from '../options';
import type {Simulator} from '../phone/createSimulator';
import {useSimulatorUpdates} from '../useSimulatorUpdates';
import {InboxSection} from './InboxSection';
import {
  AppSection,
  CameraSection,
  ClockSection,
  NotificationSection,
} from './nightSections';
import {
  DeviceSection,
  FaultSection,
  PermissionSection,
  ScenarioSection,
} from './setupSections';

export interface SectionProps {
  simulator: Simulator;
  options: PreviewOptions;
  onOptionsChange: (changes: Partial<PreviewOptions>) => void;
}

export function Panel(props: SectionProps): ReactElement {
  useSimulatorUpdates(props.simulator);
  return (
    // A field changes a mutable fake; without an immediate render React would restore its old value.
    <div className="columns" onChange={props.simulator.changes.emit}>
      <div>
        <ScenarioSection {...props} />
        <ClockSection {...props} />
        <CameraSection {...props} />
        <AppSection {...props} />
        <NotificationSection {...props} />
      </div>
      <div>
        <DeviceSection {...props} />
        <PermissionSection {...props} />
        <FaultSection {...props} />
        <InboxSection {...props} />
      </div>
    </div>
  );
}
