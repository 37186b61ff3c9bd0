import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeProgress, type DateRange, type RunTotals } from '../../domain/progress';
import type { Run } from '../../domain/run';
import { CADENCE_TICK_STEP_SPM, PACE_TICK_STEP_S } from '../../utils/chartAxis';
import { formatLocalDate, type DateStyle } from '../../utils/dateFormatting';
import {
  formatCadence,
  formatDecimal,
  formatDistanceKm,
  formatPace,
  formatPercent,
} from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { EmptyState } from '../base/EmptyState';
import { ChartCard, type ChartPoint } from './ChartCard';
import { roundToDecimals } from '../../domain/numbers';

interface ProgressChartsProps {
  runs: readonly Run[];
  range: DateRange;
  nowMs: number;
}

function selectLabelStyle(range: DateRange, bucketUnit: 'day' | 'month' | 'year'): DateStyle {
  if (range === 'week') return 'weekday';
  return range === 'all' && bucketUnit === 'month' ? 'shortMonthAndYear' : bucketUnit;
}

export function ProgressCharts({ runs, range, nowMs }: ProgressChartsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { totals, buckets, bucketUnit } = useMemo(
    () => summarizeProgress(runs, range, nowMs),
    [nowMs, range, runs],
  );
  if (totals.runCount === 0) {
    return (
      <EmptyState
        icon="calendar-clear"
        title={t('progress.emptyRange')}
        hint={t('progress.emptyRangeHint')}
      />
    );
  }

  const labelStyle = selectLabelStyle(range, bucketUnit);
  const labels = buckets.map(({ startMs }) => formatLocalDate(startMs, labelStyle, i18n.language));
  const createPoints = (getValue: (bucket: RunTotals) => number | null): ChartPoint[] =>
    buckets.map((bucket, index) => ({ label: labels[index], value: getValue(bucket) }));
  return (
    <>
      <AppText variant="label" color="secondaryText" isCentered>
        {t(`progress.period.${range}`)} · {t('progress.runCount', { count: totals.runCount })}
      </AppText>
      <ChartCard
        title={t('run.distance')}
        caption={t('units.kmValue', { value: formatDistanceKm(totals.distanceM, t) })}
        points={createPoints(({ distanceM }) => distanceM / 1000)}
        color="distanceSeries"
        formatValue={(distanceKm) => formatDecimal(roundToDecimals(distanceKm, 2), t)}
      />
      <ChartCard
        title={t('run.avgCadence')}
        caption={`${formatCadence(totals.avgCadenceSpm)} ${t('units.spm')}`}
        points={createPoints(({ avgCadenceSpm }) => avgCadenceSpm)}
        color="cadenceSeries"
        tickStep={CADENCE_TICK_STEP_SPM}
        formatValue={formatCadence}
      />
      <ChartCard
        title={t('run.avgPace')}
        caption={`${formatPace(totals.avgPaceSPerKm)} ${t('units.perKm')}`}
        points={createPoints(({ avgPaceSPerKm }) => avgPaceSPerKm)}
        color="paceSeries"
        tickStep={PACE_TICK_STEP_S}
        formatValue={formatPace}
      />
      <ChartCard
        title={t('run.timeOnBeat')}
        caption={formatPercent(totals.cadenceInRangeRatio, t)}
        points={createPoints(({ cadenceInRangeRatio }) => cadenceInRangeRatio)}
        color="onBeatSeries"
        formatValue={(ratio) => formatPercent(ratio, t)}
      />
    </>
  );
}
