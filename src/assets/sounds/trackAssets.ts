import type {TrackId} from '../../services/types';
import beacon from './alarm_beacon.wav';
import chimes from './alarm_chimes.wav';
import harp from './alarm_harp.wav';
import breathingTones from './breathing_tones.m4a';
import brownNoise from './brown_noise.m4a';
import ocean from './ocean.m4a';
import pad from './pad.m4a';
import rain from './rain.m4a';

export const TRACK_ASSETS = {
  beacon,
  breathingTones,
  brownNoise,
  chimes,
  harp,
  ocean,
  pad,
  rain,
} satisfies Record<TrackId, unknown>;
