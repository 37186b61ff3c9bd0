import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunDetail } from '../../domain/runDetail';
import { CADENCE_TICK_STEP_SPM, PACE_TICK_STEP_S } from '../../utils/chartAxis';
import { formatCadence, formatDuration, formatPace } from '../../utils/formatting';
import { ChartCard } from './ChartCard';

export function RunCharts({ series }: Pick<RunDetail, 'series'>): ReactElement {
  const { t } = useTranslation();
  const formatLabel = (index: number): string => formatDuration(index * series.intervalS);
  return (
    <>
      <ChartCard
        title={t('run.cadence')}
        caption={`- - ${t('run.target')}`}
        points={series.cadenceSpm.map((value, index) => ({
          label: formatLabel(index),
          value,
          reference: series.targetBpm[index],
        }))}
        color="cadenceSeries"
        tickStep={CADENCE_TICK_STEP_SPM}
        formatValue={formatCadence}
      />
      <ChartCard
        title={t('run.pace')}
        caption={t('units.minPerKm')}
        points={series.paceSPerKm.map((value, index) => ({ label: formatLabel(index), value }))}
        color="paceSeries"
        tickStep={PACE_TICK_STEP_S}
        formatValue={formatPace}
      />
    </>
  );
}
