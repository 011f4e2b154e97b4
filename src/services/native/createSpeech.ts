import type {ReactNativeTts, Voice} from 'react-native-tts';
import type {Speech} from '../types';

const LANGUAGE_TAG = 'en-US';
/** 0.5 is the normal rate on both platforms. */
const RATE = 0.42;
const INIT_TIMEOUT_MS = 4000;
/** On iOS this quality covers the compact voices and the novelty voices alike. */
const DEFAULT_QUALITY = 300;

/** Evaluates react-native-tts, which binds to the engine on Android. */
function loadTts(): ReactNativeTts {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-tts').default;
}

/** Returns the best offline English voice above the default quality. */
function findBestVoice(voices: Voice[]): Voice | undefined {
  const candidates = voices
    .filter(
      voice =>
        voice.language.startsWith('en') &&
        voice.quality > DEFAULT_QUALITY &&
        !voice.networkConnectionRequired &&
        !voice.notInstalled,
    )
    .sort((first, second) => second.quality - first.quality);
  return (
    candidates.find(voice => voice.language === LANGUAGE_TAG) ?? candidates[0]
  );
}

// The silent-switch and ducking options keep their defaults: both rewrite the audio session of the player.
async function configureEngine(): Promise<void> {
  const tts = loadTts();
  await tts.getInitStatus();
  const voice = findBestVoice(await tts.voices());
  await (voice
    ? tts.setDefaultVoice(voice.id)
    : tts.setDefaultLanguage(LANGUAGE_TAG));
  await tts.setDefaultRate(RATE);
}

export function createSpeech(): Speech {
  return {
    prepare: () =>
      new Promise(resolve => {
        const timer = setTimeout(() => resolve(false), INIT_TIMEOUT_MS);
        configureEngine()
          .then(() => resolve(true))
          .catch(() => resolve(false))
          .finally(() => clearTimeout(timer));
      }),
    async speak(text) {
      // `speak` appends to a queue. Both calls are sent at once so that no `stop` lands between them.
      await Promise.all([loadTts().stop(), loadTts().speak(text)]);
    },
    async stop() {
      await loadTts().stop();
    },
  };
}
