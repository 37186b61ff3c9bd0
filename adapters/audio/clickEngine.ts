import type { ClickEngine, ClickSound } from '../../domain/audio';
import { CLICK_DURATION_S, synthesizeClick } from './clickWaveform';

/** Delay of the first click. It exceeds the largest render burst, 4,096 frames on a locked iPhone. */
const START_DELAY_S = 0.1;

/** Time from a loop's last click to its stop, which must fall in the silence between two clicks. */
const STOP_DELAY_S = 2 * CLICK_DURATION_S;

interface ClickBuffer {
  copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

interface ClickNode {
  connect(destination: object): unknown;
}

interface ClickGainNode extends ClickNode {
  readonly gain: { setValueAtTime(gain: number, timeS: number): unknown };
}

interface ClickSourceNode extends ClickNode {
  buffer: ClickBuffer | null;
  loop: boolean;
  loopEnd: number;
  readonly playbackRate: { value: number };
  start(timeS: number): void;
  stop(timeS: number): void;
}

/** The part of the Web Audio BaseAudioContext that the engine uses. */
interface ClickContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: object;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): ClickBuffer;
  createBufferSource(): ClickSourceNode;
  createGain(): ClickGainNode;
}

/** A source that clicks at `originFrame + n * framesPerBeat` for every n from 1. */
interface BeatLoop {
  source: ClickSourceNode;
  originFrame: number;
  framesPerBeat: number;
}

interface Playback {
  bpm: number;
  output: ClickGainNode;
  /** The loop that plays until the next change. */
  loop: BeatLoop;
  /** The loop that plays every click up to and including the one at `loop.originFrame`. */
  previousLoop: BeatLoop;
}

/**
 * Creates a metronome that loops one beat on the audio thread, so no JavaScript runs between changes.
 *
 * On a change, the old loop still plays the next click and a new loop takes over in the silence
 * after it. A change therefore cannot drop or double a click, however close to the beat it arrives.
 */
export function createClickEngine(context: ClickContext): ClickEngine {
  const { sampleRate } = context;
  let sound: ClickSound = 'click';
  let waveform = synthesizeClick(sound, sampleRate);
  let volume = 1;
  let playback: Playback | null = null;

  const getCurrentFrame = (): number => Math.round(context.currentTime * sampleRate);
  const getFramesPerBeat = (bpm: number): number => (60 * sampleRate) / bpm;
  // react-native-audio-api truncates a time to a frame, so pass the middle of the frame.
  const getFrameTimeS = (frame: number): number => (Math.floor(frame) + 0.5) / sampleRate;

  function startLoop(output: ClickNode, bpm: number, originFrame: number): BeatLoop {
    const framesPerBeat = getFramesPerBeat(bpm);
    const frameCount = Math.round(framesPerBeat);
    const buffer = context.createBuffer(1, frameCount, sampleRate);
    buffer.copyToChannel(waveform, 0);

    const source = context.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    // 0 means the whole buffer. Setting `buffer` in react-native-audio-api sets loopEnd to the
    // duration in seconds, which truncates to frameCount - 1 at some tempos, such as 176 BPM.
    source.loopEnd = 0;
    // Compensates for rounding the beat to whole frames, which would drift up to 0.13 s an hour.
    source.playbackRate.value = frameCount / framesPerBeat;
    source.connect(output);
    source.start(getFrameTimeS(originFrame + framesPerBeat));
    return { source, originFrame, framesPerBeat };
  }

  function replaceLoop({ output, loop, previousLoop }: Playback, bpm: number): Playback {
    const elapsedBeats = (getCurrentFrame() - loop.originFrame) / loop.framesPerBeat;
    const isLoopPending = elapsedBeats < 0;
    if (isLoopPending) {
      loop.source.stop(context.currentTime);
      return { bpm, output, loop: startLoop(output, bpm, loop.originFrame), previousLoop };
    }
    const nextBeatFrame = loop.originFrame + (Math.floor(elapsedBeats) + 1) * loop.framesPerBeat;
    loop.source.stop(getFrameTimeS(nextBeatFrame) + STOP_DELAY_S);
    return { bpm, output, loop: startLoop(output, bpm, nextBeatFrame), previousLoop: loop };
  }

  function stopPlayback(): void {
    if (playback === null) return;
    // previousLoop can have one click left. Mute it instead of disconnecting it, because
    // react-native-audio-api frees a source only after rendering it up to its stop time.
    playback.output.gain.setValueAtTime(0, context.currentTime);
    playback.loop.source.stop(context.currentTime);
    playback = null;
  }

  return {
    start(bpm) {
      stopPlayback();
      const output = context.createGain();
      output.gain.setValueAtTime(volume, context.currentTime);
      output.connect(context.destination);
      const firstClickFrame = getCurrentFrame() + START_DELAY_S * sampleRate;
      const loop = startLoop(output, bpm, firstClickFrame - getFramesPerBeat(bpm));
      playback = { bpm, output, loop, previousLoop: loop };
    },
    setBpm(bpm) {
      if (playback !== null && bpm !== playback.bpm) playback = replaceLoop(playback, bpm);
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      if (playback !== null) playback.output.gain.setValueAtTime(volume, context.currentTime);
    },
    setSound(nextSound) {
      if (nextSound === sound) return;
      sound = nextSound;
      waveform = synthesizeClick(sound, sampleRate);
      if (playback !== null) playback = replaceLoop(playback, playback.bpm);
    },
    stop: stopPlayback,
    getBeatPhase() {
      if (playback === null) return null;
      const frame = getCurrentFrame();
      const loop = frame < playback.loop.originFrame ? playback.previousLoop : playback.loop;
      return ((frame - loop.originFrame) / loop.framesPerBeat) % 1;
    },
  };
}
