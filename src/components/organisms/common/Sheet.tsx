import { NavigationContext } from '@react-navigation/native';
import { radii, sizes, spacing } from '@tercet/tokens/layout';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { FieldScrollView } from '../../atoms/FieldScrollView';
import { SlideUpView } from '../../atoms/SlideUpView';
import { IconButton } from '../../molecules/common/IconButton';
import { ToastHost } from './ToastHost';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay in view under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. iOS presents one modal at a time, so change a sheet's content instead of opening a second one. */
export function Sheet({ isVisible, title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  const navigation = use(NavigationContext);

  // A modal stays above every screen, also above one that a link or a late response opens.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', onClose) : undefined),
    [navigation, isVisible, onClose],
  );

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.lg - bottomPadding}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <SlideUpView
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: bottomPadding }]}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" variant="header" style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          <FieldScrollView contentStyle={styles.content}>{children}</FieldScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </SlideUpView>
      </KeyboardAvoidingView>
      {/* A modal covers the root toast host. */}
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: 20, paddingTop: spacing.sm },
  footer: { gap: 10, paddingHorizontal: 20, paddingTop: 20 },
}));
