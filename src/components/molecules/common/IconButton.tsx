import type { ColorName } from '@tercet/tokens/colors';
import { sizes } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  size = 22,
}: IconButtonProps): ReactElement {
  return (
    <PressableArea label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
