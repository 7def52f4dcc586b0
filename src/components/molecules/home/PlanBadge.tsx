import type { Plan } from '@tercet/domain/user';
import { sizes } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatQuantity } from '../../../wording/numbers';
import { Pill } from '../../atoms/Pill';
import { PressableArea } from '../../atoms/PressableArea';

interface PlanBadgeProps {
  plan: Plan;
  remainingFreeCount: number;
  onUpgrade: () => void;
}

export function PlanBadge({ plan, remainingFreeCount, onUpgrade }: PlanBadgeProps): ReactElement {
  if (plan !== 'free') return <Pill label="Pro" icon="star" tone="onGradient" />;

  const label =
    remainingFreeCount === 0
      ? 'No free questions left'
      : `${formatQuantity(remainingFreeCount, 'free question')} left`;
  return (
    <PressableArea
      label={label}
      accessibilityHint="Shows Tercet Pro"
      onPress={onUpgrade}
      style={styles.target}
    >
      <Pill label={label} tone="onGradient" />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
