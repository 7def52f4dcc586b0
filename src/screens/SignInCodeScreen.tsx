import type { ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScreenContainer } from '../components/atoms/ScreenContainer';
import { ScreenHeader } from '../components/organisms/common/ScreenHeader';
import { CodeForm } from '../components/organisms/signIn/CodeForm';
import { useCodeStep } from '../hooks/signIn/useCodeStep';
import type { RootScreenProps } from '../navigation/routes';

/** Room under the field for its error and the next step while the keyboard is open. */
const KEYBOARD_CLEARANCE = 120;

export function SignInCodeScreen({ navigation }: RootScreenProps<'SignInCode'>): ReactElement {
  const codeStep = useCodeStep();
  return (
    <ScreenContainer>
      <ScreenHeader title="Sign in" onBack={() => navigation.goBack()} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <CodeForm {...codeStep} onChangeEmail={() => navigation.goBack()} />
      </KeyboardAwareScrollView>
    </ScreenContainer>
  );
}
