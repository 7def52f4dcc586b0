import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ContentColumn } from '../../atoms/ContentColumn';
import { AppButton, type AppButtonProps } from './AppButton';

/** A screen's main buttons, docked above the home indicator. They stack when they do not fit side by side. */
export function ActionBar({ buttons }: { buttons: AppButtonProps[] }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <ContentColumn style={styles.row}>
        {buttons.map((button) => (
          <AppButton key={button.label} style={styles.button} {...button} />
        ))}
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: 136, maxWidth: '100%' },
}));
