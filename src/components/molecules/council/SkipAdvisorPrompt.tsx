import { ADVISOR_NAMES, type Advisor } from '@tercet/domain/advisors';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { ContentColumn } from '../../atoms/ContentColumn';
import { FadeInView } from '../../atoms/FadeInView';
import { useAnnouncement } from '../../atoms/useAnnouncement';
import { AppButton } from '../common/AppButton';

interface SkipAdvisorPromptProps {
  advisor: Advisor;
  isPending: boolean;
  onSkip: () => void;
}

/** Docks above the action bar and covers its top border, so Cancel keeps its position. */
export function SkipAdvisorPrompt({
  advisor,
  isPending,
  onSkip,
}: SkipAdvisorPromptProps): ReactElement {
  const styles = useStyles();
  const message = `${ADVISOR_NAMES[advisor]} is taking longer. You can go on without it, but it might have disagreed.`;
  useAnnouncement(message);
  return (
    <FadeInView style={styles.panel}>
      <ContentColumn style={styles.column}>
        <AppText variant="small" color="secondaryText" align="center">
          {message}
        </AppText>
        <AppButton
          label="Get the verdict now"
          icon="play-skip-forward-outline"
          isLoading={isPending}
          onPress={onSkip}
        />
      </ContentColumn>
    </FadeInView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    zIndex: 1,
    marginBottom: -2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: 2 },
}));
