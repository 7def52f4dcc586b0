import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../common/SectionLabel';

interface VerdictSectionProps {
  title: string;
  children: ReactNode;
}

export function VerdictSection({ title, children }: VerdictSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
