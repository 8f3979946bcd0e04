import { radius, spacing } from '@pairfold/theme';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../hooks/useTheme';
import { ModalHeader, type ModalHeaderProps } from './ModalHeader';
import { SheetHandle } from './SheetHandle';

export interface ModalProps extends PropsWithChildren, ModalHeaderProps {
  isVisible: boolean;
  /** Called for the hardware back button and for a press on the scrim. */
  onDismiss: () => void;
  /** Prevents a dismissal, so that the result of the modal's action is not missed. */
  isBusy?: boolean;
  /** Replaces `onDismiss` for a press on the scrim. */
  onScrimPress?: () => void;
  /** Called when the opening animation has ended. */
  onShown?: () => void;
  /** Called when the closing animation has ended. */
  onHidden?: () => void;
  /** Stays in view below the scrolling `children`. */
  footer?: ReactNode;
}

const ANIMATIONS = {
  sheet: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  dialog: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;
const ANIMATION_DURATION_MS = 220;

/** The implementation of `BottomSheet` and `Dialog`. */
export function ModalFrame({
  variant,
  isVisible,
  onDismiss,
  isBusy = false,
  onScrimPress,
  onShown,
  onHidden,
  footer,
  children,
  ...headerProps
}: ModalProps & { variant: keyof typeof ANIMATIONS }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // react-native-animatable replaces a duration of 0 with its default of one second.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const [dragOffset] = useState(() => new Animated.Value(0));
  const isSheet = variant === 'sheet';
  const bottomInset = isSheet
    ? { paddingBottom: insets.bottom }
    : { marginBottom: insets.bottom + spacing.gap };
  function requestDismissal(): void {
    if (!isBusy) {
      onDismiss();
    }
  }

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={requestDismissal}
      onBackdropPress={onScrimPress ?? requestDismissal}
      onModalShow={onShown}
      onModalHide={onHidden}
      {...ANIMATIONS[variant]}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      deviceHeight={frame.height}
      useNativeDriver
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isSheet ? styles.sheetContainer : styles.dialogContainer]}
      >
        <Animated.View
          style={[
            styles.surface,
            styles[variant],
            bottomInset,
            { backgroundColor: colors.surface, marginTop: insets.top + spacing.gap },
            { transform: [{ translateY: dragOffset }] },
          ]}
        >
          {isSheet && (
            <SheetHandle
              dragOffset={dragOffset}
              durationMs={durationMs}
              onDismiss={requestDismissal}
            />
          )}
          <ScrollView
            style={styles.scrollArea}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <ModalHeader {...headerProps} />
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  sheetContainer: { justifyContent: 'flex-end' },
  dialogContainer: { justifyContent: 'center', paddingHorizontal: spacing.screen },
  surface: { flexShrink: 1, width: '100%', maxWidth: 560 },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: {
    paddingTop: spacing.screen,
    paddingBottom: spacing.smallGap,
    borderRadius: radius.dialog,
  },
  scrollArea: { flexGrow: 0, marginBottom: spacing.gap },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  footer: { paddingBottom: spacing.gap },
});
