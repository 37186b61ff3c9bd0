import { createRoutingPlayer } from '../../../adapters/music/routingPlayer';
import { createEmitter } from '../../../domain/emitter';

const TRACKS = { file: { uri: 'file:///a.mp3' }, subscription: { uri: null } };

function createRecordingPlayer() {
  const events = createEmitter();
  const player = { calls: [], events, onEvent: events.subscribe };
  for (const name of ['load', 'play', 'pause', 'stop', 'setRate', 'setVolume', 'getPositionS']) {
    player[name] = (...args) => void player.calls.push([name, ...args]);
  }
  return player;
}

let players;
let router;

beforeEach(() => {
  players = { file: createRecordingPlayer(), subscription: createRecordingPlayer() };
  router = createRoutingPlayer(players.file, players.subscription);
});

test.each(['file', 'subscription'])('sends the commands for a %s track to its player', (kind) => {
  router.load(TRACKS[kind]);
  router.play();
  router.setRate(1.1);
  router.getPositionS();
  router.pause();
  router.stop();

  expect(players[kind].calls).toEqual([
    ['load', TRACKS[kind]],
    ['play'],
    ['setRate', 1.1],
    ['getPositionS'],
    ['pause'],
    ['stop'],
  ]);
});

test('stops the previous player when the kind of track changes', () => {
  router.load(TRACKS.subscription);
  router.load(TRACKS.file);

  expect(players.subscription.calls.at(-1)).toEqual(['stop']);
});

test('sets the volume of the inactive player, so a callout can span a track change', () => {
  router.load(TRACKS.subscription);
  router.setVolume(0.3);

  expect(players.file.calls.at(-1)).toEqual(['setVolume', 0.3]);
});

test('forwards the events of both players until unsubscribed', () => {
  const events = [];
  const unsubscribe = router.onEvent((event) => events.push(event));

  players.file.events.emit('ended');
  players.subscription.events.emit('paused');
  unsubscribe();
  players.file.events.emit('failed');
  players.subscription.events.emit('failed');

  expect(events).toEqual(['ended', 'paused']);
});
