import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { IconButton } from '../common/IconButton';

interface HeaderButtonsProps {
  buttons: { label: string; icon: IconName; onPress: () => void }[];
}

/** Icon buttons at the end of the header, with the last icon on the content's edge. */
export function HeaderButtons({ buttons }: HeaderButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <IconButton key={button.label} color="onGradient" {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginRight: -spacing.md } });
