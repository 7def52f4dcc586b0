import type { Verdict } from '@tercet/domain/verdict';
import { CHECKLIST_TITLES, SECTION_TITLES } from '@tercet/domain/verdictWording';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { CardList } from '../../atoms/CardList';
import { IconItem } from '../../molecules/verdict/IconItem';
import { VerdictSection } from '../../molecules/verdict/VerdictSection';

const CHECKLIST_ROWS = [
  { field: 'reversalCondition', icon: 'swap-horizontal-outline' },
  { field: 'primaryRisk', icon: 'warning-outline' },
  { field: 'firstAction', icon: 'footsteps-outline' },
] as const;

export function ChecklistSection({ verdict }: { verdict: Verdict }): ReactElement {
  return (
    <VerdictSection title={SECTION_TITLES.beforeYouDecide}>
      <CardList>
        {CHECKLIST_ROWS.map(({ field, icon }) => (
          <IconItem key={field} icon={icon} style={styles.row}>
            <AppText variant="small" weight={600}>
              {CHECKLIST_TITLES[field]}
            </AppText>
            <AppText variant="small" color="secondaryText">
              {verdict[field]}
            </AppText>
          </IconItem>
        ))}
        {verdict.missingFacts.length > 0 && (
          <IconItem icon="help-circle-outline" style={styles.row}>
            <AppText variant="small" weight={600}>
              {CHECKLIST_TITLES.missingFacts}
            </AppText>
            {verdict.missingFacts.map((fact, factIndex) => (
              <View key={factIndex} style={styles.fact}>
                <AppText aria-hidden variant="small" color="secondaryText" style={styles.bullet}>
                  •
                </AppText>
                <AppText variant="small" color="secondaryText">
                  {fact}
                </AppText>
              </View>
            ))}
          </IconItem>
        )}
      </CardList>
    </VerdictSection>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  fact: { flexDirection: 'row', gap: spacing.sm },
  bullet: { flexShrink: 0 },
});
