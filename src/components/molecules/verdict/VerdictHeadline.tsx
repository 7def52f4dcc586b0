import type { VerdictSummary } from '@tercet/domain/verdict';
import {
  formatEyebrow,
  formatHeadline,
  formatPartialNotice,
  formatTieNotice,
  isTie,
} from '@tercet/domain/verdictWording';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { Notice } from '../common/Notice';

// A longer headline would fill a phone's screen at the title size.
const MAX_TITLE_LENGTH = 60;

/** The result, with the notices that qualify it. */
export function VerdictHeadline({ summary }: { summary: VerdictSummary }): ReactElement {
  const headline = formatHeadline(summary);
  const partialNotice = formatPartialNotice(summary);
  const tieNotice = formatTieNotice(summary);
  return (
    <View style={styles.container}>
      {partialNotice && (
        <View style={styles.notice}>
          <Notice icon="time-outline" message={partialNotice} />
        </View>
      )}
      <AppText variant="label" color={isTie(summary) ? 'warning' : 'primary'}>
        {formatEyebrow(summary)}
      </AppText>
      <AppText role="heading" variant={headline.length > MAX_TITLE_LENGTH ? 'header' : 'title'}>
        {headline}
      </AppText>
      {tieNotice && <AppText weight={500}>{tieNotice}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  notice: { marginBottom: spacing.sm },
});
