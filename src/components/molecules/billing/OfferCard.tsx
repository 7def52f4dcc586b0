import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { OfferTerms } from '../../../wording/paywallWording';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Icon } from '../../atoms/Icon';

/** On a narrower screen the check mark would make the trial terms wrap. */
const MIN_WIDTH_FOR_CHECK_MARK = 360;

export function OfferCard({ terms }: { terms: OfferTerms }): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.text}>
        <AppText variant="header">{terms.price}</AppText>
        <AppText variant="small" color="secondaryText">
          {terms.firstCharge}
        </AppText>
      </View>
      {width >= MIN_WIDTH_FOR_CHECK_MARK && (
        <Icon name="checkmark-circle" size={26} color="primary" />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  text: { flex: 1 },
}));
