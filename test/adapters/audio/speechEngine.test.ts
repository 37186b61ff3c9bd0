import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechEngine } from '../../../adapters/audio/speechEngine';
import { flushPromises } from '../../support/flushPromises';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(),
}));

const US_NETWORK = { identifier: 'en-us-x-sfg-network', language: 'en-US' };
const US_DEFAULT = { identifier: 'en-US-language', language: 'en-US' };
const US_LOCAL = { identifier: 'en-us-x-sfg-local', language: 'en-US' };
const GB_LOCAL = { identifier: 'en-gb-x-rjs-local', language: 'en-GB' };
const DE_SAMSUNG = { identifier: 'de-DE-SMTf00', language: 'de-DE' };

async function createEngine(voices = [US_LOCAL]) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices);
  const engine = createSpeechEngine();
  await flushPromises();
  return engine;
}

const getSpeechOptions = () => Speech.speak.mock.lastCall[1];

beforeEach(() => jest.clearAllMocks());

test.each(['onDone', 'onStopped'])('resolves on %s', async (callbackName) => {
  const speech = (await createEngine()).speak('Distance 1 kilometre.', 'en-US');

  getSpeechOptions()[callbackName]();

  await expect(speech).resolves.toBeUndefined();
});

test('rejects on onError', async () => {
  const speech = (await createEngine()).speak('Distance 1 kilometre.', 'en-US');

  getSpeechOptions().onError(new Error('synthesis failed'));

  await expect(speech).rejects.toThrow('synthesis failed');
});

test('stops the current utterance', async () => {
  (await createEngine()).stop();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test("speaks with the default voice through the app's audio session", async () => {
    (await createEngine()).speak('Distance 1 kilometre.', 'en-GB');

    expect(Speech.speak).toHaveBeenCalledWith('Distance 1 kilometre.', {
      language: 'en-GB',
      useApplicationAudioSession: true,
      onDone: expect.any(Function),
      onStopped: expect.any(Function),
      onError: expect.any(Function),
    });
  });
}

if (Platform.OS === 'android') {
  test.each([
    ['en-US', { language: 'en', voice: 'en-us-x-sfg-local' }],
    ['en-GB', { language: 'en', voice: 'en-gb-x-rjs-local' }],
    ['de-AT', { language: 'de', voice: 'de-DE-SMTf00' }],
  ])('selects the closest on-device voice for %s', async (languageTag, expectedOptions) => {
    const engine = await createEngine([US_NETWORK, GB_LOCAL, US_DEFAULT, US_LOCAL, DE_SAMSUNG]);

    engine.speak('1', languageTag);

    expect(getSpeechOptions()).toMatchObject(expectedOptions);
  });

  test('prefers the system locale when languageTag has no region', async () => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValueOnce({ locale: 'en-GB' });

    (await createEngine([US_LOCAL, GB_LOCAL])).speak('1', 'en');

    expect(getSpeechOptions().voice).toBe('en-gb-x-rjs-local');
  });

  test('rejects without speaking when the language has only a network voice', async () => {
    const engine = await createEngine([US_NETWORK, DE_SAMSUNG]);

    await expect(engine.speak('1', 'en-US')).rejects.toThrow('No on-device voice');
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test('rejects without waiting for a voice list that never arrives', async () => {
    Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));

    await expect(createSpeechEngine().speak('1', 'en-US')).rejects.toThrow('No on-device voice');
  });

  test('rejects when the engine has been shut down', async () => {
    const engine = await createEngine();
    Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

    await expect(engine.speak('1', 'en-US')).rejects.toThrow('Unable to get voices');
  });

  test('lists the voices again after finding none', async () => {
    const engine = await createEngine([]);
    Speech.getAvailableVoicesAsync.mockResolvedValue([US_LOCAL]);
    await expect(engine.speak('1', 'en-US')).rejects.toThrow('No on-device voice');

    engine.speak('2', 'en-US');

    expect(getSpeechOptions().voice).toBe('en-us-x-sfg-local');
  });
}
