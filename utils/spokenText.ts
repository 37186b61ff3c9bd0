import type { TFunction } from 'i18next';
import type { Workout } from '../domain/workout/workout';
import { formatDecimal, splitPace } from './formatting';

type CalloutFigures = Pick<
  Workout,
  'nextCalloutM' | 'voiceIntervalM' | 'currentPaceSPerKm' | 'avgPaceSPerKm'
>;

function formatSpokenDistance(distanceM: number, t: TFunction): string {
  if (distanceM < 1000) return t('speech.metres', { value: distanceM });
  const count = distanceM / 1000;
  return t('speech.kilometres', { count, value: formatDecimal(count, t) });
}

function formatSpokenPace(paceSPerKm: number, t: TFunction): string {
  const { minutes, seconds } = splitPace(paceSPerKm);
  const minutesText = t('speech.minutes', { count: minutes });
  return seconds === 0 ? minutesText : `${minutesText} ${t('speech.seconds', { count: seconds })}`;
}

/** Names the last multiple of the interval that was passed. An unknown pace is left out. */
export function formatCallout(figures: CalloutFigures, t: TFunction): string {
  const { nextCalloutM, voiceIntervalM, currentPaceSPerKm, avgPaceSPerKm } = figures;
  const distance = formatSpokenDistance(nextCalloutM - voiceIntervalM, t);
  const sentences: string[] = [t('speech.distance', { distance })];
  if (currentPaceSPerKm !== null) {
    sentences.push(t('speech.currentPace', { pace: formatSpokenPace(currentPaceSPerKm, t) }));
  }
  if (avgPaceSPerKm !== null) {
    sentences.push(t('speech.averagePace', { pace: formatSpokenPace(avgPaceSPerKm, t) }));
  }
  return sentences.join(' ');
}

export function formatCadenceCue(cadenceSpm: number, targetBpm: number, t: TFunction): string {
  const key = cadenceSpm < targetBpm ? 'speech.cadenceUnder' : 'speech.cadenceOver';
  return t(key, { cadence: Math.round(cadenceSpm), target: targetBpm });
}
