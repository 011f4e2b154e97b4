import type {RootState} from '../types';

export function selectPositionSeconds(state: RootState): number {
  return state.playback.session?.positionSeconds ?? 0;
}
