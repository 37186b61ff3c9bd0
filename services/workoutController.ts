import type { i18n } from 'i18next';
import type { Adapters } from '../domain/adapters';
import type { Unsubscribe } from '../domain/emitter';
import { createObservable, type Observable } from '../domain/observable';
import type { Queue } from '../domain/queue';
import {
  createCheckpoint,
  restoreWorkout,
  type WorkoutCheckpoint,
} from '../domain/workout/checkpoint';
import { reduceWorkout, type WorkoutEvent } from '../domain/workout/reduceWorkout';
import { initializeWorkout, type Workout } from '../domain/workout/workout';
import type { AppStorage } from '../storage/appStorage';
import { formatCadenceCue, formatCallout } from '../utils/spokenText';
import type { Notices } from './notices';
import type { PermissionService } from './permissionService';
import type { PlaybackController } from './playbackController';
import type { RunHistory } from './runHistory';
import type { VoiceCoach } from './voiceCoach';
import { subscribeToWorkoutInputs } from './workoutInputs';

/** Half of the 10 s that a killed process may lose, which leaves time for a slow write. */
const CHECKPOINT_INTERVAL_S = 5;

/** Runs a workout from Start to Save. It needs no mounted screen and no JavaScript timer. */
export interface WorkoutController {
  /** Null while idle. */
  workout: Observable<Workout | null>;
  /** A null `queue` gives metronome-only mode. */
  beginWorkout: (queue: Queue | null) => void;
  continueFromCheckpoint: (checkpoint: WorkoutCheckpoint, queue: Queue | null) => void;
  pauseWorkout: () => void;
  resumeWorkout: () => void;
  endWorkout: () => void;
  saveRun: () => Promise<void>;
  discardRun: () => Promise<void>;
}

interface Dependencies {
  adapters: Adapters;
  history: RunHistory;
  localization: i18n;
  notices: Notices;
  permissions: PermissionService;
  playback: PlaybackController;
  storage: AppStorage;
  voiceCoach: VoiceCoach;
}

export function createWorkoutController(dependencies: Dependencies): WorkoutController {
  const { history, localization, permissions, playback, storage, voiceCoach } = dependencies;
  const { clock, system } = dependencies.adapters;
  const workout = createObservable<Workout | null>(null);
  let unsubscribeFromInputs: Unsubscribe | null = null;
  let checkpointElapsedS = 0;

  const isActive = (): boolean => workout.get() !== null && workout.get()?.state !== 'finished';

  function storeCheckpoint(current: Workout): void {
    checkpointElapsedS = current.elapsedS;
    void storage.checkpoints.putRecords([createCheckpoint(current)]);
  }

  function announceChanges(previous: Workout, next: Workout): void {
    const { voiceOn, cadenceCueOn } = storage.settings.get();
    if (voiceOn && next.calloutCount > previous.calloutCount) {
      void voiceCoach.speak(formatCallout(next, localization.t));
    }
    const isCueDue = cadenceCueOn && next.cadenceCueCount > previous.cadenceCueCount;
    if (isCueDue && next.cadenceSpm !== null && !voiceCoach.isSpeaking()) {
      void voiceCoach.speak(formatCadenceCue(next.cadenceSpm, next.targetBpm, localization.t));
    }
  }

  function dispatch(event: WorkoutEvent): void {
    const previous = workout.get();
    if (!previous || previous.state === 'finished') return;
    const next = reduceWorkout(previous, event);
    const isCheckpointDue = next.elapsedS - checkpointElapsedS >= CHECKPOINT_INTERVAL_S;
    if (isCheckpointDue || next.state !== previous.state) storeCheckpoint(next);
    workout.set(next);
    announceChanges(previous, next);
  }

  function activateWorkout(initialWorkout: Workout, queue: Queue | null): void {
    storeCheckpoint(initialWorkout);
    workout.set(initialWorkout);
    system.setKeepAwake(true);
    unsubscribeFromInputs = subscribeToWorkoutInputs(dependencies, dispatch);
    playback.startPlayback('workout', queue);
  }

  /** Returns to idle. Only the first call gets the finished workout, so a double tap is harmless. */
  function takeFinishedWorkout(): Workout | null {
    const current = workout.get();
    if (current?.state !== 'finished') return null;
    workout.set(null);
    return current;
  }

  return {
    workout,
    beginWorkout(queue) {
      if (workout.get()) return;
      const { targetBpm, voiceIntervalM } = storage.settings.get();
      const initialWorkout = initializeWorkout({
        id: system.createUuid(),
        startedAt: new Date(clock.getEpochMs()).toISOString(),
        t: clock.getMonotonicMs(),
        targetBpm,
        voiceIntervalM,
        isLocationAvailable: permissions.get().location === 'granted',
      });
      activateWorkout(initialWorkout, queue);
    },
    continueFromCheckpoint(checkpoint, queue) {
      if (workout.get()) return;
      const t = clock.getMonotonicMs();
      const { targetBpm, voiceIntervalM } = storage.settings.get();
      const isLocationAvailable = permissions.get().location === 'granted';
      const events: WorkoutEvent[] = [
        { type: 'targetBpmChange', t, targetBpm },
        { type: 'voiceIntervalChange', t, voiceIntervalM },
        { type: 'locationAvailabilityChange', t, isLocationAvailable },
        { type: 'resume', t },
      ];
      activateWorkout(events.reduce(reduceWorkout, restoreWorkout(checkpoint, t)), queue);
    },
    pauseWorkout() {
      if (!isActive()) return;
      playback.pausePlayback();
      dispatch({ type: 'pause', t: clock.getMonotonicMs() });
    },
    resumeWorkout() {
      if (!isActive()) return;
      dispatch({ type: 'resume', t: clock.getMonotonicMs() });
      playback.resumePlayback();
    },
    endWorkout() {
      if (!isActive()) return;
      dispatch({ type: 'finish', t: clock.getMonotonicMs() });
      unsubscribeFromInputs?.();
      playback.stopPlayback('workout');
      system.setKeepAwake(false);
    },
    async saveRun() {
      const finishedWorkout = takeFinishedWorkout();
      if (finishedWorkout) await history.saveRun(finishedWorkout);
    },
    async discardRun() {
      const finishedWorkout = takeFinishedWorkout();
      if (finishedWorkout) await storage.checkpoints.deleteRecord(finishedWorkout.id);
    },
  };
}
