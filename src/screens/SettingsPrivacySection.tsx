import type { ReactElement } from 'react';
import { SettingsRow } from '../components/molecules/settings/SettingsRow';
import { SettingsSection } from '../components/molecules/settings/SettingsSection';
import { ConfirmSheet } from '../components/organisms/common/ConfirmSheet';
import { ConsentSheet } from '../components/organisms/consent/ConsentSheet';
import { useDataExport } from '../hooks/export/useDataExport';
import { useAiConsent } from '../hooks/settings/useAiConsent';
import { useShareLinkRevocation } from '../hooks/settings/useShareLinkRevocation';
import { describeLinkRevocation, formatActiveLinks, formatConsent } from '../wording/settings';

export function SettingsPrivacySection(): ReactElement {
  const { isGiven, grant, withdrawal } = useAiConsent();
  const { onConfirm: giveConsent, ...consentSheet } = grant.sheet;
  const revocation = useShareLinkRevocation();
  const { exportData, progress } = useDataExport();

  return (
    <>
      <SettingsSection title="Privacy">
        <SettingsRow
          label="AI consent"
          icon="hand-left-outline"
          value={formatConsent(isGiven)}
          onPress={(isGiven ? withdrawal : grant).requestConfirmation}
        />
        <SettingsRow
          label="Revoke all share links"
          icon="link-outline"
          value={formatActiveLinks(revocation.activeLinkCount)}
          onPress={revocation.requestConfirmation}
        />
        <SettingsRow
          label="Export my data"
          icon="download-outline"
          value={progress === null ? undefined : `${Math.floor(progress * 100)}%`}
          isBusy={progress !== null}
          onPress={exportData}
        />
      </SettingsSection>
      <ConsentSheet onAllow={giveConsent} {...consentSheet} />
      <ConfirmSheet
        title="Withdraw AI consent?"
        message="Tercet stops sending new questions to OpenAI, Anthropic and Google, so you can’t ask until you allow it again. Your verdicts stay."
        confirmLabel="Withdraw consent"
        isDestructive
        {...withdrawal.sheet}
      />
      <ConfirmSheet
        title="Revoke all share links?"
        message={describeLinkRevocation(revocation.activeLinkCount)}
        confirmLabel="Revoke all"
        isDestructive
        {...revocation.sheet}
      />
    </>
  );
}
