import { spacing } from '@tercet/tokens/layout';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { TextButton } from '../common/TextButton';

const CLAMPED_LINE_COUNT = 3;

/** The question on the header gradient, clamped to three lines with "Show more". */
export function QuestionText({ question }: { question: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  const hasToggle = isExpanded || Math.round(fullHeight - shownHeight) > 1;

  return (
    <View style={[styles.container, !hasToggle && styles.withoutToggle]}>
      <AppText
        weight={500}
        color="onGradient"
        numberOfLines={isExpanded ? undefined : CLAMPED_LINE_COUNT}
        onLayout={(event) => setShownHeight(event.nativeEvent.layout.height)}
      >
        {question}
      </AppText>
      {/* A clamped text does not report that it was cut, so an unclamped copy is measured. */}
      <AppText
        aria-hidden
        weight={500}
        style={styles.measuredCopy}
        onLayout={(event) => setFullHeight(event.nativeEvent.layout.height)}
      >
        {question}
      </AppText>
      {hasToggle && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Show more'}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="onGradient"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  withoutToggle: { paddingBottom: spacing.lg },
  measuredCopy: { position: 'absolute', width: '100%', opacity: 0, pointerEvents: 'none' },
  toggle: { alignSelf: 'flex-start' },
});
