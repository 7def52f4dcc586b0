import { brandGradient } from '@tercet/tokens/colors';
import { radii, spacing } from '@tercet/tokens/layout';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Pill } from '../../atoms/Pill';
import { Skeleton } from '../../atoms/Skeleton';
import { Notice } from '../../molecules/common/Notice';

const AVATAR_SIZE = 48;

interface AccountCardProps {
  /** Null while loading. */
  account: { email: string; isPro: boolean } | null;
  planDescription: string;
  hasPaymentProblem: boolean;
}

function AccountCardSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading your account" style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
      <View style={styles.skeletonLines}>
        <Skeleton width="70%" />
        <Skeleton width="50%" />
      </View>
    </Card>
  );
}

export function AccountCard({
  account,
  planDescription,
  hasPaymentProblem,
}: AccountCardProps): ReactElement {
  if (account === null) return <AccountCardSkeleton />;
  const [initial = ''] = account.email;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <LinearGradient
          aria-hidden
          colors={brandGradient.colors}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.avatar}
        >
          <AppText variant="heading" color="onGradient" allowFontScaling={false}>
            {initial.toUpperCase()}
          </AppText>
        </LinearGradient>
        <View style={styles.details}>
          <View style={styles.identity}>
            <AppText weight={600} numberOfLines={1} ellipsizeMode="middle">
              {account.email}
            </AppText>
            <AppText variant="small" color="secondaryText">
              {planDescription}
            </AppText>
          </View>
          {account.isPro && <Pill label="Pro" icon="star" />}
        </View>
      </View>
      {hasPaymentProblem && (
        <Notice
          icon="alert-circle-outline"
          message="Your last payment didn’t go through. Update your payment method under Manage subscription."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  // The badge wraps under the address when both do not fit.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  identity: { maxWidth: '100%' },
  skeletonLines: { flex: 1, gap: 10 },
});
