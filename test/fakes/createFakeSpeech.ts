import type {Clock, Speech} from '../../src/services/types';

/** About 130 words a minute, the rate that the native adapter sets. */
export const SECONDS_PER_WORD = 0.46;

export interface Utterance {
  text: string;
  startedAt: Date;
}

export interface FakeSpeech extends Speech {
  /** Every utterance so far, oldest first. */
  utterances: Utterance[];
  isSpeaking(): boolean;
  removeEngine(): void;
  /** `prepare` resolves after `delayMs` on the clock. */
  setStartupDelay(delayMs: number): void;
}

export function createFakeSpeech(clock: Clock): FakeSpeech {
  const utterances: Utterance[] = [];
  let hasEngine = true;
  let isReady = false;
  let startupDelayMs = 0;
  let speakingUntilMs = 0;

  function assertReady(): void {
    if (!isReady) {
      throw new Error('The speech engine is not ready: call prepare() first.');
    }
  }

  return {
    async prepare() {
      if (startupDelayMs > 0) {
        await new Promise<void>(resolve => {
          clock.setTimer(resolve, startupDelayMs);
        });
      }
      isReady = hasEngine;
      return isReady;
    },
    async speak(text) {
      assertReady();
      const startedAt = clock.now();
      const durationMs = text.split(' ').length * SECONDS_PER_WORD * 1000;
      speakingUntilMs = startedAt.getTime() + durationMs;
      utterances.push({text, startedAt});
    },
    async stop() {
      assertReady();
      speakingUntilMs = 0;
    },

    utterances,
    isSpeaking: () => clock.now().getTime() < speakingUntilMs,
    removeEngine() {
      hasEngine = false;
    },
    setStartupDelay(delayMs) {
      startupDelayMs = delayMs;
    },
  };
}
