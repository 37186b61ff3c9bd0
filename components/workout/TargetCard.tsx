import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useWorkoutSelection } from '../../context/useStore';
import { getMatchingTargetBpm } from '../../domain/workout/workout';
import { Button } from '../base/Button';
import { FeatureCard } from '../base/Card';
import { IconButton } from '../base/IconButton';
import { useScreenHeightClass } from '../base/useScreenHeightClass';
import { BpmSlider } from '../BpmSlider';

function MatchCadenceButton({
  isLocked,
  hasLabel,
}: {
  isLocked: boolean;
  hasLabel: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useServices();
  const targetBpm = useWorkoutSelection(getMatchingTargetBpm);
  const props = {
    label: t('workout.matchCadence'),
    icon: 'footsteps' as const,
    isDisabled: isLocked || targetBpm === null,
    onPress(): void {
      if (targetBpm !== null) updateSettings({ targetBpm });
    },
  };
  return hasLabel ? (
    <Button {...props} variant="secondary" isCompact />
  ) : (
    <IconButton {...props} hasOutline />
  );
}

export function TargetCard({ isLocked }: { isLocked: boolean }): ReactElement {
  const isShort = useScreenHeightClass() === 'short';
  const matchButton = <MatchCadenceButton isLocked={isLocked} hasLabel={!isShort} />;
  return (
    <FeatureCard style={[styles.card, isShort && styles.shortCard]}>
      <BpmSlider isDisabled={isLocked} sliderAccessory={isShort && matchButton} />
      {!isShort && matchButton}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 14, paddingTop: 8 },
  shortCard: { paddingTop: 2, paddingBottom: 8 },
});
