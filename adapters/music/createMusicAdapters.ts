import { Platform } from 'react-native';

import type { Adapters } from '../../domain/adapters';
import type { Clock } from '../../domain/clock';
import { loadAppleMusicModule } from '../../modules/apple-music/appleMusicModule';
import { loadMediaStoreModule } from '../../modules/media-store/mediaStoreModule';
import { createAppleMusicCatalog } from './appleMusicCatalog';
import { createAppleMusicPlayer } from './appleMusicPlayer';
import { createFilePlayer } from './filePlayer';
import { createMediaStoreCatalog } from './mediaStoreCatalog';
import { createRoutingPlayer } from './routingPlayer';

export function createMusicAdapters(clock: Clock): Pick<Adapters, 'catalog' | 'player'> {
  const filePlayer = createFilePlayer();
  if (Platform.OS === 'android') {
    return { catalog: createMediaStoreCatalog(loadMediaStoreModule()), player: filePlayer };
  }
  const appleMusic = loadAppleMusicModule();
  return {
    catalog: createAppleMusicCatalog(appleMusic, clock),
    player: createRoutingPlayer(filePlayer, createAppleMusicPlayer(appleMusic, clock)),
  };
}
