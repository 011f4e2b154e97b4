import type {NightPhase} from '../redux/selectors/alarm';

const NIGHT_ROUTE_NAMES = ['Alarm', 'BedCheck', 'WindDown'];

/** Returns the stack for `phase`. Other screens stay mounted beneath it, with their unsaved input. */
export function getRoutesForPhase(
  routes: {name: string}[],
  phase: NightPhase,
): {name: string}[] {
  const otherRoutes = routes.filter(
    route => !NIGHT_ROUTE_NAMES.includes(route.name),
  );
  const findRoutes = (name: string): {name: string}[] =>
    routes.filter(route => route.name === name);
  const [alarm = {name: 'Alarm'}] = findRoutes('Alarm');
  const [windDown = {name: 'WindDown'}] = findRoutes('WindDown');

  switch (phase) {
    case 'idle':
      return otherRoutes;
    case 'checkInAvailable':
      return [...otherRoutes, ...findRoutes('BedCheck')];
    case 'alarm':
      return [...otherRoutes, alarm, ...findRoutes('BedCheck')];
    case 'windDown':
      return [...otherRoutes, windDown];
  }
}
