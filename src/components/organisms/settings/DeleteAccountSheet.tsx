import { DELETE_CONFIRMATION } from '@tercet/domain/callables';
import type { Subscription } from '@tercet/domain/subscription';
import { spacing } from '@tercet/tokens/layout';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDeletionConfirmed } from '../../../wording/settings';
import { AppText } from '../../atoms/AppText';
import { AppButton } from '../../molecules/common/AppButton';
import { Notice } from '../../molecules/common/Notice';
import { TextButton } from '../../molecules/common/TextButton';
import { TextField } from '../../molecules/common/TextField';
import { Sheet } from '../common/Sheet';

const FIELD_LABEL = `Type ${DELETE_CONFIRMATION} to confirm`;

interface DeleteAccountSheetProps {
  isVisible: boolean;
  isPending: boolean;
  subscription: Subscription | null;
  onManageSubscription: () => void;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteAccountSheet({
  isVisible,
  isPending,
  subscription,
  onManageSubscription,
  onConfirm,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const [confirmation, setConfirmation] = useState('');
  const renewingPlatform = subscription?.status === 'canceled' ? undefined : subscription?.platform;

  function closeSheet(): void {
    setConfirmation('');
    onClose();
  }

  // The field is in the footer, which stays above the keyboard while the explanation scrolls.
  const footer = (
    <>
      <AppText aria-hidden variant="small" weight={600}>
        {FIELD_LABEL}
      </AppText>
      <TextField
        label={FIELD_LABEL}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <AppButton
        label="Delete my account"
        variant="danger"
        isLoading={isPending}
        isDisabled={!isDeletionConfirmed(confirmation)}
        onPress={onConfirm}
      />
    </>
  );

  return (
    <Sheet isVisible={isVisible} title="Delete your account?" footer={footer} onClose={closeSheet}>
      <AppText color="secondaryText">
        Your questions, verdicts, decisions and share links are deleted for good. This can’t be
        undone.
      </AppText>
      {renewingPlatform === 'ios' && (
        <View>
          <Notice
            icon="alert-circle-outline"
            message="Apple keeps charging for Pro until you cancel it in the App Store. We can’t do that for you."
          />
          <TextButton
            label="Cancel in the App Store"
            role="link"
            icon="open-outline"
            onPress={onManageSubscription}
            style={styles.link}
          />
        </View>
      )}
      {renewingPlatform === 'android' && (
        <Notice
          icon="information-circle-outline"
          tone="neutral"
          message="We also cancel your Google Play subscription, so it won’t renew."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
