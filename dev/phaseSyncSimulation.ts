import { TICK_INTERVAL_MS } from '../domain/clock';
import { createServices } from '../services/services';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { FakeClock } from './fakes/FakeClock';
import { ALL_GRANTED } from './fakes/FakePermissions';
import { FakeTrackPlayer } from './fakes/FakeTrackPlayer';
import { SAMPLE_TRACKS } from './sampleLibrary';

const TRACK_DURATION_MS = 240_000;
const LOCK_DEADLINE_MS = 15_000;
const POSITION_JITTER_S = 0.02;
const PLAYER_CLOCK_ERROR = 0.0005;
const BPM_ERROR = 0.00005;

export interface SimulationResult {
  /** The distance of the true beats from the clicks, at each tick from 15 s on. */
  errorsMs: number[];
  /** The largest number of rate changes within any 60 s, from 15 s on. */
  maxRateChangesPerMinute: number;
}

/**
 * Plays one analysed track for four minutes through the app's services, on a player that starts
 * 50-300 ms late, reports its position with jitter, and runs on a slightly wrong clock.
 */
export async function simulatePhaseSync(getRandom: () => number): Promise<SimulationResult> {
  const getRandomBetween = (minimum: number, maximum: number): number =>
    minimum + getRandom() * (maximum - minimum);
  // Both errors act in the same direction, which is the worst case.
  const errorSign = getRandom() < 0.5 ? -1 : 1;
  const detectedBpm = getRandomBetween(150, 168);
  const trueBpm = detectedBpm * (1 + errorSign * BPM_ERROR);
  const firstBeatS = getRandomBetween(0, 0.4);
  const targetBpm = Math.round(getRandomBetween(120, 200));
  const startDelayS = getRandomBetween(0.05, 0.3);

  const clock = new FakeClock();
  const rateChangeTimesMs: number[] = [];

  class InexactPlayer extends FakeTrackPlayer {
    getTruePositionS(): number {
      const lostS = (startDelayS * targetBpm) / detectedBpm;
      return Math.max(0, super.getPositionS() * (1 + errorSign * PLAYER_CLOCK_ERROR) - lostS);
    }

    override setRate(rate: number): void {
      if (clock.getMonotonicMs() >= LOCK_DEADLINE_MS)
        rateChangeTimesMs.push(clock.getMonotonicMs());
      super.setRate(rate);
    }

    override getPositionS(): number {
      return this.getTruePositionS() + getRandomBetween(-POSITION_JITTER_S, POSITION_JITTER_S);
    }
  }

  const track = { ...SAMPLE_TRACKS[0], durationS: null };
  const fakes = { ...createFakeAdapters(clock), player: new InexactPlayer(clock) };
  fakes.permissions.statuses = ALL_GRANTED;
  fakes.catalog.tracks = [track];
  const services = createServices(fakes);
  await services.lifecycle.launchApp();
  services.updateSettings({ targetBpm });
  await services.songBpmService.saveBpms('analysis', [{ track, bpm: detectedBpm, firstBeatS }]);
  services.playback.startPlayback('workout', { trackIds: [track.id], index: 0 });
  await new Promise((resolve) => setTimeout(resolve));

  const errorsMs: number[] = [];
  clock.advance(LOCK_DEADLINE_MS);
  while (clock.getMonotonicMs() < TRACK_DURATION_MS) {
    const trackBeats = ((fakes.player.getTruePositionS() - firstBeatS) * trueBpm) / 60;
    const errorBeats = trackBeats - (fakes.clickEngine.getBeatPhase() ?? NaN);
    errorsMs.push((Math.abs(errorBeats - Math.round(errorBeats)) * 60_000) / targetBpm);
    clock.advance(TICK_INTERVAL_MS);
  }
  const changeCounts = rateChangeTimesMs.map(
    (startMs) => rateChangeTimesMs.filter((t) => t >= startMs && t < startMs + 60_000).length,
  );
  return { errorsMs, maxRateChangesPerMinute: Math.max(0, ...changeCounts) };
}
