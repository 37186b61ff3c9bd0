import { OfflineAudioContext } from 'node-web-audio-api';

import { createClickEngine } from '../../adapters/audio/clickEngine';
import type { ClickEngine } from '../../domain/audio';

/** The amplitude above which a sample belongs to a click. */
const SILENCE_THRESHOLD = 0.001;

/** The shortest silence that separates two clicks. A doubled click counts twice. */
const MIN_SILENCE_S = 0.005;

type TimedAction = [timeS: number, action: (engine: ClickEngine, timeS: number) => void];

interface RenderOptions {
  sampleRate?: number;
  durationS: number;
  actions: TimedAction[];
}

interface RenderedClicks {
  samples: Float32Array;
  onsetsS: number[];
}

function findOnsetsS(samples: Float32Array, sampleRate: number): number[] {
  const onsetsS: number[] = [];
  let lastAudibleFrame = -Infinity;
  for (let frame = 0; frame < samples.length; frame++) {
    if (samples[frame] < SILENCE_THRESHOLD && samples[frame] > -SILENCE_THRESHOLD) continue;
    if (frame - lastAudibleFrame > MIN_SILENCE_S * sampleRate) onsetsS.push(frame / sampleRate);
    lastAudibleFrame = frame;
  }
  return onsetsS;
}

/** Renders the click engine offline and measures when each click starts in the samples. */
export async function renderClicks({
  sampleRate = 48_000,
  durationS,
  actions,
}: RenderOptions): Promise<RenderedClicks> {
  const context = new OfflineAudioContext(1, Math.round(durationS * sampleRate), sampleRate);
  const engine = createClickEngine(context);
  // OfflineAudioContext.suspend races with startRendering in node-web-audio-api. The engine gives
  // every command an explicit time, so the actions can run first, each with its own currentTime.
  for (const [timeS, action] of actions.toSorted(([firstS], [secondS]) => firstS - secondS)) {
    Object.defineProperty(context, 'currentTime', { value: timeS, configurable: true });
    action(engine, timeS);
  }
  const buffer = await context.startRendering();
  const samples = buffer.getChannelData(0);
  return { samples, onsetsS: findOnsetsS(samples, sampleRate) };
}
