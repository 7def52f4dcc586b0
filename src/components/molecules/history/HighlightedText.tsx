import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { FONT_FAMILIES } from '../../../theme/fonts';
import { excerptFirstMatch, splitAtMatches } from '../../../wording/searchText';
import { AppText, type AppTextProps } from '../../atoms/AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  searchTerms: string[];
}

export function HighlightedText({
  text,
  searchTerms,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  // A line break would use up one of the few lines that a card shows.
  const segments = excerptFirstMatch(splitAtMatches(text.replace(/\s+/g, ' '), searchTerms));
  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    fontFamily: FONT_FAMILIES[700],
    color: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
