import { isActiveStatus, type Council } from '@tercet/domain/council';
import { radii, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteCouncilSheetProps {
  council: Council | null;
  isVisible: boolean;
  isPending: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

function describeDeletion({ status, summary }: Council): string {
  if (isActiveStatus(status)) return 'The advisors stop, and the question is deleted for good.';
  if (summary === null) return 'The question is deleted for good.';
  return 'The verdict, the advisors’ reasoning and any share link are deleted for good.';
}

export function DeleteCouncilSheet({
  council,
  ...sheetProps
}: DeleteCouncilSheetProps): ReactElement | null {
  const styles = useStyles();
  if (council === null) return null;
  return (
    <ConfirmSheet
      title="Delete this council?"
      message={describeDeletion(council)}
      confirmLabel="Delete council"
      cancelLabel="Keep it"
      isDestructive
      {...sheetProps}
    >
      <View style={styles.question}>
        <AppText variant="paragraph" weight={500} numberOfLines={3}>
          {council.question}
        </AppText>
      </View>
    </ConfirmSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: { padding: spacing.md, borderRadius: radii.notice, backgroundColor: colors.muted },
}));
