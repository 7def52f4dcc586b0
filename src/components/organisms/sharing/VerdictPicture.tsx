import type { Tally } from '@tercet/domain/verdict';
import { DISCLAIMER, TAGLINE } from '@tercet/domain/verdictWording';
import { radii, spacing } from '@tercet/tokens/layout';
import type { TextVariant } from '@tercet/tokens/typography';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { BrandGradient } from '../../atoms/BrandGradient';
import { BrandMark } from '../../atoms/BrandMark';
import { Card } from '../../atoms/Card';
import { ConsensusSummary } from '../../molecules/verdict/ConsensusSummary';
import { VerdictHeadline } from '../../molecules/verdict/VerdictHeadline';

interface VerdictPictureProps {
  /** The view to capture: the card without the preview's rounded corners. */
  ref: Ref<View>;
  question: string;
  tally: Tally;
}

/** Nothing is cut off: a longer question is set smaller, and the picture grows. */
function getQuestionVariant(question: string): TextVariant {
  if (question.length <= 140) return 'heading';
  return question.length <= 400 ? 'small' : 'caption';
}

export function VerdictPicture({ ref, question, tally }: VerdictPictureProps): ReactElement {
  return (
    <View style={styles.preview}>
      {/* Android can only capture a view that layout flattening keeps. */}
      <View ref={ref} collapsable={false}>
        <BrandGradient style={styles.picture}>
          <View style={styles.brand}>
            <BrandMark size={30} color="onGradient" />
            <View style={styles.brandText}>
              <AppText variant="small" weight={700} color="onGradient">
                Tercet
              </AppText>
              <AppText variant="caption" color="onGradient">
                {TAGLINE}
              </AppText>
            </View>
          </View>
          <AppText variant={getQuestionVariant(question)} weight={500} color="onGradient">
            {/* Line breaks alone could make the picture too tall to capture. */}
            {question.replace(/\s+/g, ' ')}
          </AppText>
          <Card style={styles.card}>
            <VerdictHeadline summary={tally} />
            <ConsensusSummary tally={tally} isInteractive={false} />
          </Card>
          <AppText variant="caption" color="onGradient" align="center">
            {DISCLAIMER}
          </AppText>
        </BrandGradient>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  picture: { gap: spacing.lg, padding: spacing.lg, paddingTop: 20 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  brandText: { flex: 1 },
  card: { gap: 14, borderWidth: 0 },
});
