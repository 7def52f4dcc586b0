import { spacing } from '@tercet/tokens/layout';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { BrandGradient } from '../../atoms/BrandGradient';
import { ContentColumn } from '../../atoms/ContentColumn';
import { ScreenContainer } from '../../atoms/ScreenContainer';
import { QuestionText } from '../../molecules/council/QuestionText';
import { ScreenHeader } from '../common/ScreenHeader';

interface CouncilLayoutProps {
  title: string;
  hasBrandMark?: boolean;
  onBack?: () => void;
  /** Pills or icon buttons at the end of the header bar. */
  headerActions?: ReactNode;
  question: string | undefined;
  /** A full-width strip under the question. */
  banner?: ReactNode;
  /** Docked under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

// Used for the first frame, before the bar and the question are measured.
const ESTIMATED_HEIGHT = 100;

/**
 * A fixed header bar, and a question that scrolls away with the content. One gradient lies behind
 * both so that they have no seam; the opaque content slides over it.
 */
export function CouncilLayout({
  headerActions,
  question,
  banner,
  footer,
  children,
  ...headerProps
}: CouncilLayoutProps): ReactElement {
  const styles = useStyles();
  const [barHeight, setBarHeight] = useState(ESTIMATED_HEIGHT);
  const [questionHeight, setQuestionHeight] = useState(ESTIMATED_HEIGHT);
  const overscroll = useSharedValue(0);
  const trackOverscroll = useAnimatedScrollHandler(({ contentOffset }) => {
    overscroll.set(Math.max(0, -contentOffset.y));
  });
  const stretchStyle = useAnimatedStyle(() => ({ bottom: -overscroll.get() }));

  return (
    <ScreenContainer>
      <View style={[styles.backdrop, { height: barHeight + questionHeight }]}>
        <Animated.View style={[StyleSheet.absoluteFill, stretchStyle]}>
          <BrandGradient style={styles.fill} />
        </Animated.View>
      </View>
      <View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
        <ScreenHeader isTransparent {...headerProps}>
          {headerActions}
        </ScreenHeader>
      </View>
      <Animated.ScrollView
        onScroll={trackOverscroll}
        // Sheets inside the content are its children for touches, so their buttons work with the keyboard open.
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.scrollContent}
      >
        <ContentColumn onLayout={(event) => setQuestionHeight(event.nativeEvent.layout.height)}>
          {question !== undefined && <QuestionText question={question} />}
        </ContentColumn>
        <View style={styles.body}>
          {banner}
          <ContentColumn style={styles.column}>{children}</ContentColumn>
        </View>
      </Animated.ScrollView>
      {footer}
    </ScreenContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: 'absolute', width: '100%' },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, backgroundColor: colors.background },
  column: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
}));
