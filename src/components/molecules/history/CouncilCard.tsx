import { isActiveStatus, type Council } from '@tercet/domain/council';
import { isLowConsensus, isTie } from '@tercet/domain/verdictWording';
import type { ColorName } from '@tercet/tokens/colors';
import { spacing } from '@tercet/tokens/layout';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { describeCouncil, summarizeCouncil } from '../../../wording/councilSummary';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';
import { CouncilBadge } from './CouncilBadge';
import { HighlightedText } from './HighlightedText';

export interface CouncilCardProps {
  council: Council;
  nowMs: number;
  onPress: (council: Council) => void;
  searchTerms?: string[];
  /** Offered to screen readers as a custom action. */
  onDelete?: (council: Council) => void;
}

interface CardNoteProps {
  text: string;
  icon: IconName;
  color: ColorName;
}

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const LARGE_FONT_SCALE = 1.3;

function getHeadlineColor({ summary, status }: Council): ColorName {
  if (!summary) return isActiveStatus(status) ? 'primary' : 'secondaryText';
  return isTie(summary) || isLowConsensus(summary.consensusScore) ? 'warning' : 'primary';
}

function CardNote({ text, icon, color }: CardNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="caption" weight={500} color={color} numberOfLines={2}>
        {text}
      </AppText>
    </View>
  );
}

export const CouncilCard = memo(function CouncilCard({
  council,
  nowMs,
  onPress,
  searchTerms = [],
  onDelete,
}: CouncilCardProps): ReactElement {
  const lineCount = useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 4 : 2;
  const { headline, details, partialNotice, decisionNotice } = summarizeCouncil(council, nowMs);
  return (
    <PressableArea
      label={describeCouncil(council, nowMs)}
      onPress={() => onPress(council)}
      accessibilityActions={onDelete && DELETE_ACTIONS}
      onAccessibilityAction={onDelete && (() => onDelete(council))}
    >
      <Card style={councilCardStyles.card}>
        <CouncilBadge council={council} />
        <View style={councilCardStyles.text}>
          <HighlightedText
            text={council.question}
            searchTerms={searchTerms}
            variant="paragraph"
            weight={500}
            numberOfLines={lineCount}
          />
          {/* Separate texts, so that clamping a long headline never hides the vote and the date. */}
          <View style={styles.summary}>
            <AppText
              variant="caption"
              weight={600}
              color={getHeadlineColor(council)}
              numberOfLines={lineCount}
            >
              {headline}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {details.join(' · ')}
            </AppText>
          </View>
          {partialNotice && <CardNote text={partialNotice} icon="time-outline" color="warning" />}
          {decisionNotice && (
            <CardNote text={decisionNotice} icon="bookmark-outline" color="secondaryText" />
          )}
        </View>
      </Card>
    </PressableArea>
  );
});

export const councilCardStyles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1, gap: spacing.xs },
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
