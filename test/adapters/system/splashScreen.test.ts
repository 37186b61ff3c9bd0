import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { hideSplashScreen, retainSplashScreen } from '../../../adapters/system/splashScreen';

jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn().mockResolvedValue(true),
}));

test('retainSplashScreen prevents automatic hiding', () => {
  retainSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hideSplashScreen hides the native splash screen', () => {
  hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});
