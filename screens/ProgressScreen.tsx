import { useIsFocused } from '@react-navigation/native';
import { endOfDay } from 'date-fns/endOfDay';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../components/base/EmptyState';
import { Screen, ScrollContent } from '../components/base/Screen';
import { SegmentedControl } from '../components/base/SegmentedControl';
import { ProgressCharts } from '../components/runs/ProgressCharts';
import { RunCalendar } from '../components/runs/RunCalendar';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/useStore';
import { DATE_RANGES, type DateRange } from '../domain/progress';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock, storage } = useServices();
  const runsById = useStore(storage.runs);
  const isLoaded = useStore(storage.runs.isLoaded);
  const runs = useMemo(() => [...runsById.values()], [runsById]);
  const [range, setRange] = useState<DateRange>('week');
  // Rendering on focus picks up a new day. Within a day `nowMs` is constant, so memos hold.
  useIsFocused();
  const nowMs = endOfDay(clock.getEpochMs()).getTime();

  return (
    <Screen kind="tab" title={t('tabs.progress')}>
      <ScrollContent>
        {!isLoaded && <LoadingState />}
        {isLoaded && runs.length === 0 && (
          <EmptyState
            icon="trending-up"
            title={t('progress.empty')}
            hint={t('progress.emptyHint')}
          />
        )}
        {runs.length > 0 && (
          <>
            <SegmentedControl
              label={t('progress.range.label')}
              isLabelHidden
              options={DATE_RANGES}
              value={range}
              getOptionLabel={(option) => t(`progress.range.${option}`)}
              onChange={setRange}
            />
            <ProgressCharts runs={runs} range={range} nowMs={nowMs} />
            <RunCalendar runs={runs} nowMs={nowMs} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
