import type { Verdict } from '@tercet/domain/verdict';
import {
  NO_AGREEMENT_TEXT,
  NO_DISAGREEMENT_TEXT,
  SECTION_TITLES,
} from '@tercet/domain/verdictWording';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { AdvisorPill } from '../../molecules/common/AdvisorPill';
import { IconItem } from '../../molecules/verdict/IconItem';
import { VerdictSection } from '../../molecules/verdict/VerdictSection';

const POINT_KINDS = {
  agreed: { icon: 'checkmark-circle', color: 'primary', emptyText: NO_AGREEMENT_TEXT },
  disagreements: { icon: 'git-branch-outline', color: 'warning', emptyText: NO_DISAGREEMENT_TEXT },
} as const;

interface PointsSectionProps {
  kind: keyof typeof POINT_KINDS;
  points: Verdict['disagreements'];
}

export function PointsSection({ kind, points }: PointsSectionProps): ReactElement {
  const { icon, color, emptyText } = POINT_KINDS[kind];
  return (
    <VerdictSection title={SECTION_TITLES[kind]}>
      <Card style={styles.card}>
        {points.length === 0 && (
          <AppText variant="paragraph" color="secondaryText">
            {emptyText}
          </AppText>
        )}
        {points.map(({ point, advisors }, pointIndex) => (
          <IconItem key={pointIndex} icon={icon} color={color}>
            <AppText variant="paragraph">{point}</AppText>
            <View style={styles.advisors}>
              {advisors.map((advisor) => (
                <AdvisorPill key={advisor} advisor={advisor} />
              ))}
            </View>
          </IconItem>
        ))}
      </Card>
    </VerdictSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  advisors: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 2 },
});
