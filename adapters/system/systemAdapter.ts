import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { SystemAdapter } from '../../domain/adapters';
import { ignoreRejection } from '../ignoreRejection';

const KEEP_AWAKE_TAG = 'workout';

export function createSystemAdapter(): SystemAdapter {
  return {
    createUuid: () => randomUUID(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getWeekStartDay: () => (getCalendars()[0].firstWeekday === Weekday.SUNDAY ? 0 : 1),
    setKeepAwake(isEnabled) {
      // Both calls reject on Android while the app has no activity.
      ignoreRejection(
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      );
    },
  };
}
