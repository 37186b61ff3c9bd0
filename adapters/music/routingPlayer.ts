import type { TrackPlayer } from '../../domain/music';

/** Plays tracks that have a `uri` on `filePlayer` and all others on `subscriptionPlayer`. */
export function createRoutingPlayer(
  filePlayer: TrackPlayer,
  subscriptionPlayer: TrackPlayer,
): TrackPlayer {
  const players = [filePlayer, subscriptionPlayer];
  let activePlayer = filePlayer;

  return {
    load(track) {
      const nextPlayer = track.uri === null ? subscriptionPlayer : filePlayer;
      if (nextPlayer !== activePlayer) activePlayer.stop();
      activePlayer = nextPlayer;
      return activePlayer.load(track);
    },
    play: () => activePlayer.play(),
    pause: () => activePlayer.pause(),
    stop: () => activePlayer.stop(),
    setRate: (rate) => activePlayer.setRate(rate),
    setVolume: (volume) => players.forEach((player) => player.setVolume(volume)),
    getPositionS: () => activePlayer.getPositionS(),
    onEvent(listener) {
      const unsubscribes = players.map((player) => player.onEvent(listener));
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
