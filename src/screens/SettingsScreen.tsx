import { useNavigation } from '@react-navigation/native';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CardList } from '../components/atoms/CardList';
import { ContentColumn } from '../components/atoms/ContentColumn';
import { ScreenContainer } from '../components/atoms/ScreenContainer';
import { Banner } from '../components/molecules/common/Banner';
import { SettingsFooter } from '../components/molecules/settings/SettingsFooter';
import { SettingsRow } from '../components/molecules/settings/SettingsRow';
import { SettingsSection } from '../components/molecules/settings/SettingsSection';
import { ConfirmSheet } from '../components/organisms/common/ConfirmSheet';
import { ScreenHeader } from '../components/organisms/common/ScreenHeader';
import { AccountCard } from '../components/organisms/settings/AccountCard';
import { AppearanceSheet } from '../components/organisms/settings/AppearanceSheet';
import { DeleteAccountSheet } from '../components/organisms/settings/DeleteAccountSheet';
import { useSubscription } from '../hooks/billing/useSubscription';
import { useIsOffline } from '../hooks/common/useIsOffline';
import { useLegalPages } from '../hooks/common/useLegalPages';
import { useServices } from '../hooks/common/useServices';
import { useAccountDeletion } from '../hooks/settings/useAccountDeletion';
import { useAccountSummary } from '../hooks/settings/useAccountSummary';
import { useAppearance } from '../hooks/settings/useAppearance';
import { useSignOut } from '../hooks/settings/useSignOut';
import type { RootNavigation } from '../navigation/routes';
import { THEME_LABELS } from '../wording/settings';
import { SettingsPrivacySection } from './SettingsPrivacySection';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { version } = useServices().settings;
  const isOffline = useIsOffline();
  const account = useAccountSummary();
  const { subscription, openManageSubscription, ...plan } = useSubscription();
  const { openPrivacy, openTerms } = useLegalPages();
  const appearance = useAppearance();
  const signOut = useSignOut();
  const accountDeletion = useAccountDeletion();

  return (
    <ScreenContainer>
      <ScreenHeader title="Settings" />
      {isOffline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. Some settings need a connection."
        />
      )}

      <ScrollView>
        <ContentColumn style={styles.content}>
          <AccountCard account={account} {...plan} />
          <CardList>
            {account?.isPro === false && !plan.hasPaymentProblem && (
              <SettingsRow
                label="Upgrade to Pro"
                icon="star-outline"
                color="primary"
                onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
              />
            )}
            {(account?.isPro || plan.hasPaymentProblem) && (
              <SettingsRow
                label="Manage subscription"
                icon="card-outline"
                isExternal
                onPress={openManageSubscription}
              />
            )}
            <SettingsRow
              label="Appearance"
              icon="contrast-outline"
              value={THEME_LABELS[appearance.sheet.preference]}
              onPress={appearance.openSheet}
            />
          </CardList>
          <SettingsPrivacySection />
          <SettingsSection title="Account">
            <SettingsRow
              label="Sign out"
              icon="log-out-outline"
              onPress={signOut.requestConfirmation}
            />
            <SettingsRow
              label="Delete account"
              icon="trash-outline"
              color="danger"
              onPress={accountDeletion.requestConfirmation}
            />
          </SettingsSection>
          <SettingsFooter version={version} onOpenPrivacy={openPrivacy} onOpenTerms={openTerms} />
        </ContentColumn>
      </ScrollView>
      <AppearanceSheet {...appearance.sheet} />
      <ConfirmSheet
        title="Sign out of Tercet?"
        message="Your draft and the copies saved on this device are removed. Your history is here again when you sign in."
        confirmLabel="Yes, sign out"
        {...signOut.sheet}
      />
      <DeleteAccountSheet
        subscription={subscription}
        onManageSubscription={openManageSubscription}
        {...accountDeletion.sheet}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
