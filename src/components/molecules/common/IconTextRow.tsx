import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { AppText } from '../../atoms/AppText';
import { IconBadge } from '../../atoms/IconBadge';
import type { Tone } from '../../atoms/tone';

interface IconTextRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
}

export function IconTextRow({ icon, tone, title, description }: IconTextRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} tone={tone} size={40} />
      <View style={styles.text}>
        <AppText weight={600}>{title}</AppText>
        <AppText variant="small" color="secondaryText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
