import type { TFunction } from 'i18next';
import { roundToDecimals } from '../domain/numbers';

const UNKNOWN_PACE = '--:--';
const UNKNOWN_VALUE = '--';

const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Rounds before it divides, so that 359.6 s is 6 minutes and never 5 minutes 60. */
export function splitPace(paceSPerKm: number): { minutes: number; seconds: number } {
  const roundedS = Math.round(paceSPerKm);
  return { minutes: Math.floor(roundedS / 60), seconds: roundedS % 60 };
}

export function formatPace(paceSPerKm: number | null): string {
  if (paceSPerKm === null) return UNKNOWN_PACE;
  const { minutes, seconds } = splitPace(paceSPerKm);
  return `${minutes}:${padToTwoDigits(seconds)}`;
}

/** Formats as m:ss, or as h:mm:ss from one hour on. */
export function formatDuration(durationS: number): string {
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = padToTwoDigits(Math.floor(durationS) % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatCadence(cadenceSpm: number | null): string {
  return cadenceSpm === null ? UNKNOWN_VALUE : String(Math.round(cadenceSpm));
}

/** Writes `value` with the decimal mark of the app's language. */
export function formatDecimal(value: number | string, t: TFunction): string {
  return String(value).replace('.', t('units.decimalMark'));
}

/** Rounds down, so that 1.00 appears with the kilometre's callout and not 5 m before it. */
export function formatDistanceKm(distanceM: number, t: TFunction): string {
  return formatDecimal((Math.floor(distanceM / 10) / 100).toFixed(2), t);
}

export function formatRate(rate: number, t: TFunction): string {
  return `×${formatDecimal(rate.toFixed(2), t)}`;
}

export function formatBpm(bpm: number, t: TFunction): string {
  return t('units.bpmValue', { value: formatDecimal(roundToDecimals(bpm, 1), t) });
}

export function formatPercent(ratio: number | null, t: TFunction): string {
  if (ratio === null) return UNKNOWN_VALUE;
  return t('units.percentValue', { value: Math.round(ratio * 100) });
}

export function formatVoiceInterval(intervalM: number, t: TFunction): string {
  return intervalM < 1000
    ? t('units.metresValue', { value: intervalM })
    : t('units.kmValue', { value: intervalM / 1000 });
}
