import { sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';
import type { CodeStep } from '../../../types/signIn';
import { formatClock } from '../../../wording/dates';
import { AppText } from '../../atoms/AppText';
import { ContentColumn } from '../../atoms/ContentColumn';
import { AppButton } from '../../molecules/common/AppButton';
import { FieldError } from '../../molecules/common/FieldError';
import { TextButton } from '../../molecules/common/TextButton';
import { CodeField } from '../../molecules/signIn/CodeField';

interface CodeFormProps extends CodeStep {
  onChangeEmail: () => void;
}

export function CodeForm(props: CodeFormProps): ReactElement {
  const { email, code, error, isVerifying, isResending, resendWaitSeconds } = props;
  const { colors } = useTheme();
  const canResend = resendWaitSeconds === 0;
  const needsNewCode = error?.remedy === 'resend' && canResend;

  return (
    <ContentColumn style={styles.form}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          Check your inbox
        </AppText>
        <AppText color="secondaryText">
          We sent a code to <AppText weight={600}>{email}</AppText>
        </AppText>
      </View>
      <CodeField
        code={code}
        isInvalid={error !== null && error.remedy !== 'retry'}
        onChangeCode={props.onChangeCode}
      />
      {error && <FieldError message={error.message} />}
      {isVerifying && (
        <View style={styles.progress}>
          <ActivityIndicator color={colors.primary} />
          <AppText variant="small" color="secondaryText">
            Signing you in…
          </AppText>
        </View>
      )}
      {error?.remedy === 'retry' && <AppButton label="Try again" onPress={props.onRetry} />}
      {needsNewCode && (
        <AppButton label="Send a new code" isLoading={isResending} onPress={props.onResend} />
      )}
      <View style={[styles.links, needsNewCode && styles.centeredLinks]}>
        {!canResend && (
          <AppText variant="small" color="secondaryText">
            {`Send again in ${formatClock(resendWaitSeconds)}`}
          </AppText>
        )}
        {canResend && !needsNewCode && (
          <TextButton label="Send again" disabled={isResending} onPress={props.onResend} />
        )}
        <TextButton label="Change e-mail" onPress={props.onChangeEmail} />
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  form: { maxWidth: 480, gap: spacing.lg, paddingHorizontal: 20, paddingVertical: spacing.xxl },
  introduction: { gap: spacing.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  links: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  centeredLinks: { justifyContent: 'center' },
});
