import { radii, spacing } from '@tercet/tokens/layout';
import type { FontWeight } from '@tercet/tokens/typography';
import { useState, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { useMarkdown } from 'react-native-marked';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getTextStyle } from '../../../theme/fonts';
import { TextOnlyRenderer } from './TextOnlyRenderer';

export function MarkdownText({ markdown }: { markdown: string }): ReactElement {
  const [renderer] = useState(() => new TextOnlyRenderer());
  const blocks = useMarkdown(markdown, { renderer, styles: useMarkdownStyles() });
  return <View>{blocks}</View>;
}

const useMarkdownStyles = createThemedStyles((colors) => {
  // Only upright weights are bundled, each as its own family, so the library's bold and italic are reset.
  function buildTextStyle(weight: FontWeight): TextStyle {
    const textStyle = getTextStyle('paragraph', weight);
    return { ...textStyle, color: colors.text, fontWeight: 'normal', fontStyle: 'normal' };
  }
  const text = buildTextStyle(400);
  const heading = {
    ...buildTextStyle(700),
    marginVertical: spacing.xs,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };

  return {
    text,
    li: text,
    link: text,
    strikethrough: text,
    codeText: text,
    em: buildTextStyle(500),
    strong: buildTextStyle(600),
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
    paragraph: { paddingVertical: 6 },
    codespan: { ...text, backgroundColor: colors.muted },
    code: { padding: spacing.md, borderRadius: radii.notice, backgroundColor: colors.muted },
    blockquote: { borderLeftColor: colors.border, opacity: 1 },
    hr: { borderBottomColor: colors.border },
    table: { borderColor: colors.border },
  };
});
