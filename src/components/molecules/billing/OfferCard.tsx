import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { OfferTerms } from '../../../wording/paywallWording';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Icon } from '../../atoms/Icon';

export function OfferCard({ terms }: { terms: OfferTerms }): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.text}>
        <AppText variant="header">{terms.price}</AppText>
        <AppText variant="small" color="secondaryText">
          {terms.firstCharge}
        </AppText>
      </View>
      <Icon name="checkmark-circle" size={26} color="primary" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  text: { flex: 1 },
}));
