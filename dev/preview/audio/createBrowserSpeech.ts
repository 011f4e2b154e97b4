import type {Speech} from '../../../src/services/types';

const RATE = 0.84;

/** Speaks through the Web Speech API. A browser without voices stays silent. */
export function createBrowserSpeech(): Speech {
  return {
    prepare: async () => true,
    async speak(text) {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'en-US';
      utterance.rate = RATE;
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    },
    stop: async () => speechSynthesis.cancel(),
  };
}
