import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScreenContainer } from '../components/atoms/ScreenContainer';
import { EmailForm } from '../components/organisms/signIn/EmailForm';
import { SignInHero } from '../components/organisms/signIn/SignInHero';
import { useLegalPages } from '../hooks/common/useLegalPages';
import { useEmailStep } from '../hooks/signIn/useEmailStep';

/** Room under the field for its error and the button while the keyboard is open. */
const KEYBOARD_CLEARANCE = 140;

export function SignInEmailScreen(): ReactElement {
  const emailStep = useEmailStep();
  const { openTerms, openPrivacy } = useLegalPages();
  return (
    <ScreenContainer>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHero />
        <EmailForm {...emailStep} onOpenTerms={openTerms} onOpenPrivacy={openPrivacy} />
      </KeyboardAwareScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
