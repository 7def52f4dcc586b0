import { spacing } from '@tercet/tokens/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { IconBadge, type BadgeIconName } from '../../atoms/IconBadge';
import type { Tone } from '../../atoms/tone';

interface MessageStateProps {
  icon: BadgeIconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Shown under the message, usually the next step. */
  children?: ReactNode;
}

/** The centered body of an empty, error or ended state. Put it in a scroll view so that large text fits. */
export function MessageState({
  icon,
  tone,
  title,
  message,
  children,
}: MessageStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="header" weight={600} align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.xs },
  message: { maxWidth: 360 },
});
