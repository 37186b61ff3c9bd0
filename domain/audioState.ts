import type { AudioSessionEvent } from './audio';

/** Why sound is off, in order of precedence. `paused` is the runner's Pause in the app. */
const SILENCE_CAUSES = [
  'paused',
  'interrupted',
  'headphonesDisconnected',
  'remotePaused',
  'playerPaused',
] as const;

export type SilenceCause = (typeof SILENCE_CAUSES)[number];

export type AudioState = 'stopped' | 'playing' | SilenceCause;

export type AudioEvent =
  Exclude<AudioSessionEvent, 'remoteSkip'> | 'pause' | 'resume' | 'playerPaused';

/**
 * Causes are tracked separately, so a call that ends while the headphones are disconnected does not
 * start the speaker. The system pauses its own player for calls and disconnections too, so the end
 * of either also clears `playerPaused`.
 */
export function reduceSilenceCauses(
  causes: readonly SilenceCause[],
  event: AudioEvent,
): SilenceCause[] {
  const addCause = (cause: SilenceCause): SilenceCause[] =>
    SILENCE_CAUSES.filter((other) => other === cause || causes.includes(other));
  const removeCause = (cause: SilenceCause): SilenceCause[] =>
    causes.filter((other) => other !== cause && other !== 'playerPaused');

  switch (event) {
    case 'pause':
      return addCause('paused');
    case 'interruptionBegan':
      return addCause('interrupted');
    case 'headphonesDisconnected':
      return addCause('headphonesDisconnected');
    case 'remotePause':
      return addCause('remotePaused');
    case 'playerPaused':
      return addCause('playerPaused');
    case 'interruptionEnded':
      return removeCause('interrupted');
    case 'headphonesConnected':
      return removeCause('headphonesDisconnected');
    case 'remotePlay':
      return causes.filter((cause) => cause === 'paused');
    case 'resume':
      return [];
  }
}
