import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechEngine } from '../../domain/audio';
import { ignoreRejection } from '../ignoreRejection';

/** expo-speech omits Android's network flag, so the voice identifier is the only indication. */
const NETWORK_VOICE_PATTERN = /network/i;
const LOCAL_VOICE_PATTERN = /-local$/i;

type VoiceOptions = Pick<Speech.SpeechOptions, 'language' | 'voice'>;

type VoiceSelector = (languageTag: string) => VoiceOptions;

function getLanguageCode(languageTag: string): string {
  return languageTag.split('-')[0];
}

function findOnDeviceVoice(voices: Speech.Voice[], languageTag: string): Speech.Voice | undefined {
  const languageVoices = voices.filter(
    (voice) =>
      getLanguageCode(voice.language) === getLanguageCode(languageTag) &&
      !NETWORK_VOICE_PATTERN.test(voice.identifier),
  );
  // Android also lists voices that are not installed. Those of the system locale normally are.
  const systemLocale = Intl.DateTimeFormat().resolvedOptions().locale;
  const candidates =
    [languageTag, systemLocale]
      .map((locale) => languageVoices.filter((voice) => voice.language === locale))
      .find((localeVoices) => localeVoices.length > 0) ?? languageVoices;
  return candidates.find((voice) => LOCAL_VOICE_PATTERN.test(voice.identifier)) ?? candidates[0];
}

/** Android's default voice can use the network, so this selector names a voice or throws. */
function createAndroidVoiceSelector(): VoiceSelector {
  let voices: Speech.Voice[] = [];

  async function refreshVoices(): Promise<void> {
    voices = await Speech.getAvailableVoicesAsync();
  }

  // Listing the voices also initializes the engine, so the first callout starts without delay.
  ignoreRejection(refreshVoices());

  return (languageTag) => {
    const voice = findOnDeviceVoice(voices, languageTag);
    if (voice === undefined) {
      ignoreRejection(refreshVoices());
      throw new Error(`No on-device voice is available for languageTag ${languageTag}`);
    }
    // expo-speech passes `language` to Java's Locale(language), which does not parse a region.
    return { language: getLanguageCode(languageTag), voice: voice.identifier };
  };
}

export function createSpeechEngine(): SpeechEngine {
  // Every iOS voice is on-device, so the runner's default voice for the language is used.
  const selectVoice: VoiceSelector =
    Platform.OS === 'android' ? createAndroidVoiceSelector() : (language) => ({ language });

  return {
    speak: (text, languageTag) =>
      new Promise((resolve, reject) => {
        Speech.speak(text, {
          ...selectVoice(languageTag),
          // The app's playback session ignores the silent switch and continues while locked.
          useApplicationAudioSession: true,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        });
        // expo-speech shuts its Android engine down when the activity is destroyed. `speak` then
        // fails without any callback, whereas listing the voices rejects.
        if (Platform.OS === 'android') Speech.getAvailableVoicesAsync().catch(reject);
      }),
    stop: () => ignoreRejection(Speech.stop()),
  };
}
