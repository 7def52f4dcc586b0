import { useNavigation } from '@react-navigation/native';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ContentColumn } from '../components/atoms/ContentColumn';
import { ScreenContainer } from '../components/atoms/ScreenContainer';
import { Banner } from '../components/molecules/common/Banner';
import { PlanBadge } from '../components/molecules/home/PlanBadge';
import { ReplaceDraftSheet } from '../components/organisms/common/ReplaceDraftSheet';
import { ScreenHeader } from '../components/organisms/common/ScreenHeader';
import { ReviewCard } from '../components/organisms/decision/ReviewCard';
import { RecentCouncils } from '../components/organisms/home/RecentCouncils';
import { useIsOffline } from '../hooks/common/useIsOffline';
import { useDueReview } from '../hooks/decision/useDueReview';
import { useDraftPrefill } from '../hooks/draft/useDraftPrefill';
import { useRecentCouncils } from '../hooks/home/useRecentCouncils';
import { usePlan } from '../hooks/session/usePlan';
import type { RootNavigation } from '../navigation/routes';
import { HomeComposer } from './HomeComposer';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const planStatus = usePlan();
  const isOffline = useIsOffline();
  const review = useDueReview();
  const recentCouncils = useRecentCouncils();
  const { prefillDraft, replaceDraftSheet } = useDraftPrefill();

  return (
    <ScreenContainer>
      <ScreenHeader title="Tercet" hasBrandMark>
        {planStatus && (
          <PlanBadge
            {...planStatus}
            onUpgrade={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
          />
        )}
      </ScreenHeader>
      {isOffline && (
        <Banner icon="cloud-offline-outline" message="You’re offline. Saved verdicts still open." />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          <ContentColumn style={styles.column}>
            <ReviewCard review={review} />
            <RecentCouncils
              {...recentCouncils}
              isOffline={isOffline}
              onOpenHistory={() => navigation.navigate('Tabs', { screen: 'History' })}
              onSelectExample={prefillDraft}
            />
          </ContentColumn>
        </ScrollView>
        <HomeComposer />
      </KeyboardAvoidingView>
      <ReplaceDraftSheet {...replaceDraftSheet} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  column: { flexGrow: 1, gap: 10, paddingTop: spacing.lg, paddingBottom: spacing.lg },
});
