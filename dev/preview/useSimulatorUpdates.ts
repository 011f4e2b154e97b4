import {useSyncExternalStore} from 'react';
import type {Simulator} from './phone/createSimulator';

/** Renders the component again after every change of `simulator`, whose fakes are mutable. */
export function useSimulatorUpdates({
  changes,
}: Pick<Simulator, 'changes'>): void {
  useSyncExternalStore(changes.subscribe, changes.getVersion);
}
