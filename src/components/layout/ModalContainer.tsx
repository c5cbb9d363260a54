import {noop} from 'es-toolkit';
import {type ReactNode, useEffect} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../constants/theme';
import {useIsRequestPending} from './PendingRequests';
import {TapBlocker, useBlockTaps, useIsBlockingTaps} from './TapBlocker';

const ANIMATION_DURATION_MS = 220;

interface ModalContainerProps {
  isVisible: boolean;
  position: 'bottom' | 'center';
  backdropOpacity?: number;
  children: ReactNode;
  onClose(): void;
  onHidden?(): void;
}

/** Backdrop, animation and keyboard avoidance shared by `Sheet` and `Dialog`. */
export function ModalContainer({
  isVisible,
  position,
  backdropOpacity = 1,
  children,
  onClose,
  onHidden,
}: ModalContainerProps) {
  const insets = useSafeAreaInsets();
  const isRequestPending = useIsRequestPending();
  const isBlockingTaps = useIsBlockingTaps();
  const blockTaps = useBlockTaps();

  useEffect(() => {
    if (isVisible) {
      blockTaps();
    }
  }, [blockTaps, isVisible]);

  function requestClose() {
    if (!isRequestPending) {
      onClose();
    }
  }

  return (
    <Modal
      isVisible={isVisible}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropColor={colors.overlay}
      backdropOpacity={backdropOpacity}
      statusBarTranslucent
      // TapBlocker slides in with the content, so it does not cover the backdrop at first.
      onBackdropPress={isBlockingTaps ? noop : requestClose}
      onBackButtonPress={requestClose}
      // iOS cannot present a modal until the native dismissal, which follows onModalHide.
      {...(Platform.OS === 'ios'
        ? {onDismiss: onHidden}
        : {onModalHide: onHidden})}
      style={styles.modal}>
      {/* The library's avoidKeyboard option has no effect on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={requestClose}
        style={[
          styles.content,
          styles[position],
          {paddingTop: insets.top + spacing.sm},
        ]}>
        {children}
      </KeyboardAvoidingView>
      <TapBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  content: {flex: 1, pointerEvents: 'box-none'},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center', paddingHorizontal: spacing.gutter},
});
