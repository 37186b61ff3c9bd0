import type { Adapters } from '../domain/adapters';
import type { AppStorage } from '../storage/appStorage';
import type { MusicLibrary } from './musicLibrary';
import type { PlaybackController } from './playbackController';

/** Owns the volume of the music and of the click: each is its own volume times the duck factor. */
export interface Ducker {
  duck: () => void;
  restore: () => void;
}

interface Dependencies {
  adapters: Adapters;
  library: MusicLibrary;
  playback: PlaybackController;
  storage: AppStorage;
}

export function createDucker({ adapters, library, playback, storage }: Dependencies): Ducker {
  let isDucked = false;
  let appliedDuckFactor = 1;
  let appliedClickVolume: number | null = null;

  function isClickAudible(): boolean {
    const purpose = playback.purpose.get();
    return purpose === 'workout' ? storage.settings.get().metronomeOn : purpose !== 'songPreview';
  }

  function updateVolumes(): void {
    const { duckLevel, metronomeVolume } = storage.settings.get();
    const duckFactor = isDucked ? duckLevel : 1;
    const clickVolume = isClickAudible() ? metronomeVolume * duckFactor : 0;
    if (clickVolume !== appliedClickVolume) adapters.clickEngine.setVolume(clickVolume);
    if (duckFactor !== appliedDuckFactor) {
      library.setVolume(duckFactor);
      adapters.audioSession.setOthersDucked(duckFactor < 1);
    }
    appliedClickVolume = clickVolume;
    appliedDuckFactor = duckFactor;
  }

  storage.settings.subscribe(updateVolumes);
  playback.purpose.subscribe(updateVolumes);

  return {
    duck() {
      isDucked = true;
      updateVolumes();
    },
    restore() {
      isDucked = false;
      updateVolumes();
    },
  };
}
