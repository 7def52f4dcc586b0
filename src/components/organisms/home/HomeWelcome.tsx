import { ADVISORS } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXAMPLE_QUESTIONS } from '../../../wording/exampleQuestions';
import { AppText } from '../../atoms/AppText';
import { BrandMark } from '../../atoms/BrandMark';
import { Card } from '../../atoms/Card';
import { FadeInView } from '../../atoms/FadeInView';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';
import { AdvisorPill } from '../../molecules/common/AdvisorPill';
import { SectionLabel } from '../../molecules/common/SectionLabel';

export function HomeWelcome({
  onSelectExample,
}: {
  onSelectExample: (example: CouncilInput) => void;
}): ReactElement {
  return (
    <>
      <FadeInView style={styles.introduction}>
        <BrandMark size={68} />
        <AppText role="heading" variant="header" weight={600} align="center">
          {'No councils yet.\nAsk your first question.'}
        </AppText>
        <View style={styles.advisors}>
          {ADVISORS.map((advisor) => (
            <AdvisorPill key={advisor} advisor={advisor} />
          ))}
        </View>
      </FadeInView>
      <SectionLabel title="Try one" />
      <FadeInView index={1} style={styles.examples}>
        {EXAMPLE_QUESTIONS.map(({ topic, icon, summary, question, options }) => (
          <PressableArea
            key={topic}
            label={`${topic}: ${summary}`}
            onPress={() => onSelectExample({ question, options })}
            style={styles.example}
          >
            <Card style={styles.exampleCard}>
              <View style={styles.topic}>
                <Icon name={icon} size={16} color="primary" />
                <AppText variant="small" weight={600}>
                  {topic}
                </AppText>
              </View>
              <AppText variant="caption" color="secondaryText">
                {summary}
              </AppText>
            </Card>
          </PressableArea>
        ))}
      </FadeInView>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  advisors: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  example: { flexGrow: 1, flexBasis: '45%' },
  exampleCard: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  topic: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
