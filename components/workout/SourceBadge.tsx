import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkoutSelection } from '../../context/useStore';
import { getSourceStatus } from '../../domain/workout/workout';
import { Badge } from '../base/Badge';

const SOURCE_ICONS = {
  searching: 'search',
  watch: 'watch',
  gps: 'navigate',
  none: 'alert-circle',
} as const;

export function SourceBadge(): ReactElement {
  const { t } = useTranslation();
  const status = useWorkoutSelection(getSourceStatus) ?? 'searching';
  return (
    <Badge
      icon={SOURCE_ICONS[status]}
      label={t(`workout.source.${status}`)}
      isWarning={status === 'none'}
    />
  );
}
