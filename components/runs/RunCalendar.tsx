import { addMonths } from 'date-fns/addMonths';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { createCalendarMonth } from '../../domain/progress';
import type { Run } from '../../domain/run';
import { formatLocalDate } from '../../utils/dateFormatting';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { IconButton } from '../base/IconButton';
import { layout } from '../base/layout';

const DAYS_PER_WEEK = 7;

type CalendarDay = ReturnType<typeof createCalendarMonth>[number];

function DayCell({ dateMs, dayOfMonth, isInMonth, hasRun }: CalendarDay): ReactElement {
  const { t, i18n } = useTranslation();
  const { primary } = usePalette();
  if (!isInMonth) return <View style={styles.cell} />;
  return (
    <View style={styles.cell}>
      <View style={[styles.day, hasRun && { backgroundColor: primary }]}>
        <AppText
          variant={hasRun ? 'label' : 'caption'}
          color={hasRun ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.4}
          aria-label={
            hasRun
              ? t('progress.runDay', { date: formatLocalDate(dateMs, 'fullDate', i18n.language) })
              : undefined
          }
        >
          {dayOfMonth}
        </AppText>
      </View>
    </View>
  );
}

interface RunCalendarProps {
  runs: readonly Run[];
  nowMs: number;
}

export const RunCalendar = memo(function RunCalendar({
  runs,
  nowMs,
}: RunCalendarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { getWeekStartDay } = useServices();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthMs = addMonths(nowMs, monthOffset).getTime();
  const days = useMemo(
    () => createCalendarMonth(runs, monthMs, getWeekStartDay()),
    [getWeekStartDay, monthMs, runs],
  );
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconButton
          icon="chevron-back"
          label={t('progress.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText role="heading" variant="heading" isCentered style={layout.fill}>
          {formatLocalDate(monthMs, 'monthAndYear', i18n.language)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('progress.nextMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map(({ dateMs }) => (
          <View key={dateMs} aria-hidden style={styles.cell}>
            <AppText variant="badge" color="secondaryText">
              {formatLocalDate(dateMs, 'weekdayInitial', i18n.language)}
            </AppText>
          </View>
        ))}
        {days.map((day) => (
          <DayCell key={day.dateMs} {...day} />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 10, borderRadius: 20 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', height: 38, alignItems: 'center', justifyContent: 'center' },
  day: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
});
