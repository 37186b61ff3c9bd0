import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';

import { createSystemAdapter } from '../../../adapters/system/systemAdapter';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3f2b8c1e-7a54-4d09-9c36-5e1f0a8b2d47' }));
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-GB' }],
}));

const system = createSystemAdapter();

beforeEach(() => jest.resetAllMocks());

test('creates UUIDs with expo-crypto', () => {
  expect(system.createUuid()).toBe('3f2b8c1e-7a54-4d09-9c36-5e1f0a8b2d47');
});

test('returns the language tags in order of preference', () => {
  expect(system.getLanguageTags()).toEqual(['de-CH', 'en-GB']);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 1],
  [null, 1],
])('maps firstWeekday %p to week start day %i', (firstWeekday, expectedDay) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(system.getWeekStartDay()).toBe(expectedDay);
});

describe.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('setKeepAwake(%p)', (isEnabled, expectedFunction) => {
  test('passes the workout tag', () => {
    expectedFunction.mockResolvedValue();

    system.setKeepAwake(isEnabled);

    expect(expectedFunction.mock.calls).toEqual([['workout']]);
  });

  test('handles a rejection', () => {
    const rejection = Promise.reject(new Error('No current activity'));
    jest.spyOn(rejection, 'catch');
    expectedFunction.mockReturnValue(rejection);

    system.setKeepAwake(isEnabled);

    expect(rejection.catch).toHaveBeenCalledTimes(1);
  });
});
