import { createContext, useMemo, useState, type ReactNode } from 'react';
import {
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useAppTheme, useReducedMotion } from '../../theme';
import { CanAutoFocusContext } from './BaseInput';
import { useReportOpenModal } from './OpenModals';
import { useExitTransition } from './useExitTransition';

/** react-native-modal replaces a duration of 0 with its default. */
const INSTANT_DURATIONS_MS = { enter: 1, exit: 1 };

/** A sheet starts a whole window below its position, so a gentle curve would show it late. */
function createAnimations(windowHeight: number) {
  const slideIn = {
    from: { translateY: windowHeight },
    to: { translateY: 0 },
    easing: 'ease-out-quint',
  } as const;
  return {
    bottom: { animationIn: slideIn, animationOut: 'slideOutDown' },
    center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  } as const;
}

/** Forwarded to React Native's `Modal`. */
const EDGE_TO_EDGE_PROPS = { statusBarTranslucent: true, navigationBarTranslucent: true };

/** Android opens no keyboard for an input that is focused before its modal's window is. */
const CAN_FOCUS_WHILE_ENTERING = Platform.OS !== 'android';

/** True inside a modal, where a second modal cannot be shown. */
export const InsideModalContext = createContext(false);

interface ModalFrameProps {
  isVisible: boolean;
  label: string;
  position: 'bottom' | 'center';
  /** Called by the backdrop, Android's back button and the screen reader's escape gesture. */
  onRequestClose(): void;
  /** Called after the modal has unmounted, when another modal can be shown. */
  onHidden?(): void;
  children: ReactNode;
}

/** The backdrop, motion, gesture root and keyboard avoidance that sheets and dialogs share. */
export function ModalFrame({
  isVisible,
  label,
  position,
  onRequestClose,
  onHidden,
  children,
}: ModalFrameProps) {
  const styles = useStyles();
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const animations = useMemo(() => createAnimations(window.height), [window.height]);
  const durationsMs = useReducedMotion() ? INSTANT_DURATIONS_MS : theme.durationsMs;
  const { content, isMounted, finishExit } = useExitTransition(isVisible, children, onHidden);
  useReportOpenModal(isMounted);
  const [canAutoFocus, setCanAutoFocus] = useState(CAN_FOCUS_WHILE_ENTERING);
  if (!isMounted) {
    return null;
  }

  return (
    <Modal
      {...animations[position]}
      {...EDGE_TO_EDGE_PROPS}
      isVisible={isVisible}
      aria-label={label}
      animationInTiming={durationsMs.enter}
      animationOutTiming={durationsMs.exit}
      backdropTransitionInTiming={durationsMs.enter}
      backdropTransitionOutTiming={durationsMs.exit}
      backdropOpacity={1}
      customBackdrop={<View style={styles.backdrop} />}
      deviceWidth={window.width}
      // Before Android 15 the window's height excludes the system bars, which the modal covers.
      deviceHeight={Math.max(window.height, Dimensions.get('screen').height)}
      onBackButtonPress={onRequestClose}
      onModalShow={() => setCanAutoFocus(true)}
      onModalHide={() => {
        setCanAutoFocus(CAN_FOCUS_WHILE_ENTERING);
        finishExit();
      }}
      style={styles.modal}
    >
      <GestureHandlerRootView>
        <View
          testID="modal-backdrop"
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onRequestClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
          <View
            onAccessibilityEscape={onRequestClose}
            style={[styles.overlay, styles[position], { marginTop: insets.top }]}
          >
            <InsideModalContext value>
              <CanAutoFocusContext value={canAutoFocus}>{content}</CanAutoFocusContext>
            </InsideModalContext>
          </View>
        </KeyboardAvoidingView>
        {/* Absorbs a second tap during the exit animation. */}
        {!isVisible && (
          <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: spacing.sm },
  center: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
}));
