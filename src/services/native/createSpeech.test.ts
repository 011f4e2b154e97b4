import {NativeModules} from 'react-native';
import {createSpeech} from './createSpeech';

// The library's real JavaScript runs over this native module. It has no ducking or
// silent-switch method, so an adapter that called one would fail `prepare`.
const native = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  voices: jest.fn(),
  setDefaultVoice: jest.fn(),
  setDefaultLanguage: jest.fn(),
  setDefaultRate: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
};
NativeModules.TextToSpeech = native;

function buildVoice(id: string, changes = {}) {
  return {id, language: 'en-US', quality: 400, ...changes};
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(native).forEach(method => method.mockReset());
  native.voices.mockResolvedValue([]);
});

describe('prepare', () => {
  it('slows the voice', async () => {
    const isAvailable = await createSpeech().prepare();

    expect(isAvailable).toBe(true);
    expect(native.setDefaultRate).toHaveBeenCalledWith(0.42, false);
  });

  it('selects an installed, offline English voice', async () => {
    native.voices.mockResolvedValue([
      buildVoice('network', {networkConnectionRequired: true}),
      buildVoice('missing', {notInstalled: true}),
      buildVoice('german', {language: 'de-DE', quality: 500}),
      buildVoice('offline', {language: 'en-GB'}),
    ]);

    await createSpeech().prepare();

    expect(native.setDefaultVoice).toHaveBeenCalledWith('offline');
  });

  it("keeps the system's English voice when none is better", async () => {
    native.voices.mockResolvedValue([buildVoice('novelty', {quality: 300})]);

    await createSpeech().prepare();

    expect(native.setDefaultLanguage).toHaveBeenCalledWith('en-US');
  });

  it('resolves with false when there is no engine', async () => {
    native.voices.mockRejectedValue(new Error('no_engine'));

    await expect(createSpeech().prepare()).resolves.toBe(false);
  });

  it('resolves with false when the engine does not answer', async () => {
    native.voices.mockReturnValue(new Promise(() => {}));

    const result = createSpeech().prepare();
    await jest.advanceTimersByTimeAsync(4000);

    await expect(result).resolves.toBe(false);
  });
});

it('empties the queue before it speaks', async () => {
  await createSpeech().speak('Breathe in');

  expect(native.speak).toHaveBeenCalledWith('Breathe in', {});
  expect(native.stop.mock.invocationCallOrder[0]).toBeLessThan(
    native.speak.mock.invocationCallOrder[0],
  );
});

it('stops without waiting for the end of the word', async () => {
  await createSpeech().stop();

  expect(native.stop).toHaveBeenCalledWith(false);
});
