import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../atoms/Card';
import { Pill } from '../../atoms/Pill';
import { IconTextRow } from '../../molecules/common/IconTextRow';
import { Notice } from '../../molecules/common/Notice';
import { TextButton } from '../../molecules/common/TextButton';

interface ShareLinkDetailsProps {
  isOffline: boolean;
  hasActiveLink: boolean;
  isRevoking: boolean;
  onRevoke: () => void;
}

/** Who can read what, and the state of this verdict's link. */
export function ShareLinkDetails({
  isOffline,
  hasActiveLink,
  isRevoking,
  onRevoke,
}: ShareLinkDetailsProps): ReactElement {
  return (
    <>
      <IconTextRow
        icon="eye-outline"
        title="Anyone with the link can read"
        description="Your question, your options and the verdict, until you revoke the link."
      />
      <IconTextRow
        icon="lock-closed-outline"
        title="What stays private"
        description="Your e-mail address, the full reasoning, Instinct and what you decided."
      />
      {hasActiveLink && (
        <Card style={styles.activeLink}>
          <Pill icon="link-outline" label="The link is active" />
          <TextButton
            label="Revoke link"
            color={isRevoking ? 'secondaryText' : 'danger'}
            disabled={isRevoking}
            aria-busy={isRevoking}
            onPress={onRevoke}
          />
        </Card>
      )}
      {isOffline && (
        <Notice
          icon="cloud-offline-outline"
          message="You’re offline. Links need a connection, but you can share a picture."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  activeLink: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
