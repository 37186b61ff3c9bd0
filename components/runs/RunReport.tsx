import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Run } from '../../domain/run';
import type { RunDetail } from '../../domain/runDetail';
import { formatRunDate } from '../../utils/dateFormatting';
import {
  formatCadence,
  formatDistanceKm,
  formatDuration,
  formatPace,
  formatPercent,
} from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Card, FeatureCard } from '../base/Card';
import { layout } from '../base/layout';
import { ProgressBar } from '../base/ProgressBar';
import { Statistic } from '../base/Statistic';
import { RunCharts } from './RunCharts';
import { SplitsTable } from './SplitsTable';

function RunFigures({ run }: { run: Run }): ReactElement {
  const { t, i18n } = useTranslation();
  const distanceText = formatDistanceKm(run.distanceM, t);
  return (
    <FeatureCard style={styles.figures}>
      <AppText variant="label" color="secondaryText" isCentered>
        {formatRunDate(run.startedAt, i18n.language)}
      </AppText>
      <View
        accessible
        aria-label={`${t('run.distance')}: ${distanceText} ${t('units.km')}`}
        style={styles.distance}
      >
        <AppText variant="readout" allowFontScaling={false}>
          {distanceText}
        </AppText>
        <AppText variant="unit">{t('units.km')}</AppText>
      </View>
      <View style={styles.grid}>
        <Statistic
          label={t('run.duration')}
          value={formatDuration(run.durationS)}
          style={styles.cell}
        />
        <Statistic
          label={t('run.avgPace')}
          value={formatPace(run.avgPaceSPerKm)}
          unit={t('units.perKm')}
          style={styles.cell}
        />
        <Statistic
          label={t('run.avgCadence')}
          value={formatCadence(run.avgCadenceSpm)}
          unit={t('units.spm')}
          style={styles.cell}
        />
        <Statistic label={t('run.targetBpm')} value={String(run.targetBpm)} style={styles.cell} />
      </View>
      {run.distanceM > 0 && (
        <Badge
          icon={run.source === 'watch' ? 'watch' : 'navigate'}
          label={t(`workout.source.${run.source}`)}
        />
      )}
    </FeatureCard>
  );
}

function TimeOnBeat({ ratio }: { ratio: number | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="heading">{t('run.timeOnBeat')}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('run.timeOnBeatHint')}
          </AppText>
        </View>
        <AppText variant="statistic">{formatPercent(ratio, t)}</AppText>
      </View>
      {ratio !== null && <ProgressBar label={t('run.timeOnBeat')} progress={ratio} />}
    </Card>
  );
}

/** The one view of a run, whether it has just ended, was recovered or comes from the history. */
export function RunReport({ run, detail }: { run: Run; detail: RunDetail | null }): ReactElement {
  return (
    <>
      <RunFigures run={run} />
      <TimeOnBeat ratio={run.cadenceInRangeRatio} />
      {detail && detail.splits.length > 0 && <SplitsTable splits={detail.splits} />}
      {detail && <RunCharts series={detail.series} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center' },
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    rowGap: 16,
    marginBottom: 4,
  },
  cell: { width: '50%' },
});
