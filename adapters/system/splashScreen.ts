import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { ignoreRejection } from '../ignoreRejection';

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function retainSplashScreen(): void {
  ignoreRejection(preventAutoHideAsync());
}

export function hideSplashScreen(): void {
  hide();
}
