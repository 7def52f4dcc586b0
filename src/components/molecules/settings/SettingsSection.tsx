import { spacing } from '@tercet/tokens/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../atoms/CardList';
import { SectionLabel } from '../common/SectionLabel';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      <CardList>{children}</CardList>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: 10 } });
