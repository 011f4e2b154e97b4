import {TRACK_ASSETS} from '../../../src/assets/sounds/trackAssets';
import type {Clock} from '../../../src/services/types';
import {
  createFakeAudioPlayer,
  type FakeAudioPlayer,
} from '../../../test/fakes/createFakeAudioPlayer';

const MAX_DRIFT_SECONDS = 1;

/** The fake owns the position, so it follows `clock`; an audio element makes it audible. */
export function createBrowserAudioPlayer(clock: Clock): FakeAudioPlayer {
  const player = createFakeAudioPlayer(clock);
  const element = new Audio();
  let isSyncScheduled = false;

  function syncElement(): void {
    isSyncScheduled = false;
    const {trackId, isLooping, isPlaying, trackSeconds, volume} =
      player.getState();
    if (trackId === null || !isPlaying) {
      element.pause();
      return;
    }
    if (element.getAttribute('src') !== TRACK_ASSETS[trackId]) {
      element.src = TRACK_ASSETS[trackId];
    }
    element.loop = isLooping;
    element.volume = volume;

    // The fake counts every track as a full loop, which is longer than an alarm tone.
    const duration = element.duration || Infinity;
    if (!isLooping && trackSeconds >= duration) {
      return;
    }
    const expectedSeconds = trackSeconds % duration;
    const driftSeconds = Math.abs(element.currentTime - expectedSeconds);
    if (Math.min(driftSeconds, duration - driftSeconds) > MAX_DRIFT_SECONDS) {
      element.currentTime = expectedSeconds;
    }
    // The browser rejects until the page has had a click. The next sync tries again.
    element.play().catch(() => undefined);
  }

  // A clock jump replays many seconds at once; only the last state is played.
  player.onStateChange(() => {
    if (!isSyncScheduled) {
      isSyncScheduled = true;
      queueMicrotask(syncElement);
    }
  });
  return player;
}
