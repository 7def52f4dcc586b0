import type { Verdict } from '@tercet/domain/verdict';
import { getFinishedAdvisors } from '@tercet/domain/verdictWording';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInView } from '../../atoms/FadeInView';
import { Disclaimer } from '../../molecules/verdict/Disclaimer';
import { ChecklistSection } from './ChecklistSection';
import { OptionsSection } from './OptionsSection';
import { PointsSection } from './PointsSection';
import { RecommendationCard } from './RecommendationCard';

interface VerdictContentProps {
  verdict: Verdict;
  hasOptions: boolean;
  /** The sections that only the owner sees, shown above the disclaimer. */
  children?: ReactNode;
}

/** The body of both the owner's verdict and a shared one. */
export function VerdictContent({
  verdict,
  hasOptions,
  children,
}: VerdictContentProps): ReactElement {
  const advisors = getFinishedAdvisors(verdict);
  return (
    <View style={styles.sections}>
      <FadeInView>
        <RecommendationCard verdict={verdict} hasOptions={hasOptions} />
      </FadeInView>
      <FadeInView index={1}>
        <OptionsSection tally={verdict} />
      </FadeInView>
      <FadeInView index={2} style={styles.sections}>
        <PointsSection
          kind="agreed"
          points={verdict.agreed.map((point) => ({ point, advisors }))}
        />
        <PointsSection kind="disagreements" points={verdict.disagreements} />
        <ChecklistSection verdict={verdict} />
        {children}
        <Disclaimer />
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: 20 } });
