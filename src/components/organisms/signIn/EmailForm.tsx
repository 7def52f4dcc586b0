import { SIGN_IN_CODE_LENGTH } from '@tercet/domain/limits';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../atoms/AppText';
import { ContentColumn } from '../../atoms/ContentColumn';
import { AppButton } from '../../molecules/common/AppButton';
import { TextButton } from '../../molecules/common/TextButton';
import { TextField } from '../../molecules/common/TextField';

interface EmailFormProps {
  email: string;
  errorMessage: string | null;
  isPending: boolean;
  onChangeEmail: (email: string) => void;
  onSubmit: () => void;
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
}

export function EmailForm(props: EmailFormProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ContentColumn style={[styles.form, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="heading">
          Sign in with your e-mail
        </AppText>
        <AppText variant="small" color="secondaryText">
          {`We’ll send you a ${SIGN_IN_CODE_LENGTH}-digit code. No password.`}
        </AppText>
      </View>
      <TextField
        label="E-mail"
        icon="mail-outline"
        placeholder="you@example.com"
        value={props.email}
        errorMessage={props.errorMessage}
        onChangeText={props.onChangeEmail}
        onSubmitEditing={props.onSubmit}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AppButton label="Send code" isLoading={props.isPending} onPress={props.onSubmit} />
      <View style={styles.legal}>
        <AppText variant="caption" color="secondaryText" align="center">
          By continuing you accept our terms and privacy policy.
        </AppText>
        <View style={styles.legalLinks}>
          <TextButton role="link" label="Terms" onPress={props.onOpenTerms} />
          <TextButton role="link" label="Privacy Policy" onPress={props.onOpenPrivacy} />
        </View>
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    maxWidth: 480,
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
  },
  introduction: { gap: spacing.xs },
  legal: { marginTop: 'auto', paddingTop: spacing.sm },
  legalLinks: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
});
