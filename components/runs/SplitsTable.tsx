import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RunDetail } from '../../domain/runDetail';
import { formatCadence, formatDistanceKm, formatPace } from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { layout } from '../base/layout';

export function SplitsTable({ splits }: Pick<RunDetail, 'splits'>): ReactElement {
  const { t } = useTranslation();
  const headers = [t('units.km'), t('run.pace'), t('run.cadence')];
  const rows = splits.map(({ distanceM, movingTimeS, avgCadenceSpm }, index) => [
    distanceM < 1000 ? formatDistanceKm(index * 1000 + distanceM, t) : String(index + 1),
    formatPace(movingTimeS > 0 ? (movingTimeS * 1000) / distanceM : null),
    formatCadence(avgCadenceSpm),
  ]);
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('run.splits')}
      </AppText>
      <View aria-hidden style={layout.row}>
        {headers.map((header, column) => (
          <AppText
            key={header}
            variant="caption"
            color="secondaryText"
            style={COLUMN_STYLES[column]}
          >
            {header}
          </AppText>
        ))}
      </View>
      {rows.map((cells) => (
        <View
          key={cells[0]}
          accessible
          aria-label={cells.map((cell, column) => `${headers[column]} ${cell}`).join(', ')}
          style={layout.row}
        >
          {cells.map((cell, column) => (
            <AppText key={headers[column]} variant="figure" style={COLUMN_STYLES[column]}>
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  middleCell: { flex: 1, textAlign: 'center' },
  lastCell: { flex: 1, textAlign: 'right' },
});

const COLUMN_STYLES = [layout.fill, styles.middleCell, styles.lastCell];
