import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import type { Council } from '@tercet/domain/council';
import type { Instinct } from '@tercet/domain/instinct';
import { spacing } from '@tercet/tokens/layout';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { AppText } from '../../atoms/AppText';
import { CardList } from '../../atoms/CardList';
import { FadeInView } from '../../atoms/FadeInView';
import { InstinctCard } from '../../molecules/council/InstinctCard';
import { StageCard } from '../../molecules/council/StageCard';
import { SynthesisCard } from '../../molecules/council/SynthesisCard';

interface CouncilProgressProps {
  /** Null until its first snapshot, which looks the same as screening. */
  council: Council | null;
  instinct: Instinct | null;
  /** Each row subscribes to its own run, so that streamed text renders only that row. */
  renderAdvisorRow: (advisor: Advisor) => ReactElement;
}

// The height of an Instinct with two lines of stakes. A longer one moves the rows with a transition.
const INSTINCT_MIN_HEIGHT = 128;

export function CouncilProgress({
  council,
  instinct,
  renderAdvisorRow,
}: CouncilProgressProps): ReactElement {
  return (
    <>
      <View style={styles.instinct}>
        {instinct ? (
          <FadeInView style={styles.instinct}>
            <InstinctCard instinct={instinct} />
          </FadeInView>
        ) : (
          <StageCard isScreening={!council || council.status === 'screening'} />
        )}
      </View>
      <Animated.View layout={LinearTransition} style={styles.rows}>
        <CardList>
          {ADVISORS.map((advisor) => (
            <Fragment key={advisor}>{renderAdvisorRow(advisor)}</Fragment>
          ))}
        </CardList>
        <SynthesisCard council={council} />
        <AppText variant="caption" color="secondaryText" align="center">
          You can leave. The verdict will be in History.
        </AppText>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  instinct: { minHeight: INSTINCT_MIN_HEIGHT },
  rows: { gap: spacing.md },
});
