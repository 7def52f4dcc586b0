import type { ColorName } from '@tercet/tokens/colors';
import { sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PressableArea, type PressableAreaProps } from '../../atoms/PressableArea';

interface TextButtonProps extends PressableAreaProps {
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({
  label,
  icon,
  color = 'primary',
  style,
  ...pressableProps
}: TextButtonProps): ReactElement {
  return (
    <PressableArea label={label} style={[styles.button, style]} {...pressableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="small" weight={600} color={color}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
