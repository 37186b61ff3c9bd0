import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useWorkoutSelection } from '../../context/useStore';
import { getMatchingTargetBpm } from '../../domain/workout/workout';
import { Button } from '../base/Button';

export function MatchCadenceButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useServices();
  const targetBpm = useWorkoutSelection(getMatchingTargetBpm);
  return (
    <Button
      label={t('workout.matchCadence')}
      icon="footsteps"
      variant="secondary"
      isCompact
      isDisabled={isDisabled || targetBpm === null}
      onPress={() => {
        if (targetBpm !== null) updateSettings({ targetBpm });
      }}
    />
  );
}
