import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { TextButton } from '../common/TextButton';

interface SettingsFooterProps {
  version: string;
  onOpenPrivacy: () => void;
  onOpenTerms: () => void;
}

export function SettingsFooter({
  version,
  onOpenPrivacy,
  onOpenTerms,
}: SettingsFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <TextButton label="Privacy Policy" role="link" onPress={onOpenPrivacy} />
      <TextButton label="Terms" role="link" onPress={onOpenTerms} />
      <AppText variant="small" color="secondaryText" align="right" style={styles.version}>
        {`Version ${version}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  version: { flexGrow: 1 },
});
