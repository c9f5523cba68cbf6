import { Fragment, type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { KeyboardAvoidingView, Modal, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemedRoot } from "@/components/shell/ThemedRoot";
import { focusElement, getLastActivatedElement } from "@/lib/platform/screenReader";
import { SCREEN_MARGIN } from "@/lib/theme/layout";

import { ModalContext, type ModalControls, ModalPresentedContext } from "./ModalContext";

interface ModalState {
  /** Kept after closing, so that it stays drawn during the fade. */
  content: ReactElement | null;
  contentKey: number;
  isOpen: boolean;
}

/** The screen behind a modal can take the screen reader's focus only after the fade. */
const FOCUS_RETURN_DELAY_MS = 400;

/**
 * The app's only native modal. Its content is swapped, because iOS can freeze when one modal is
 * presented while another is being dismissed.
 */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [{ content, contentKey, isOpen }, setState] = useState<ModalState>({
    content: null,
    contentKey: 0,
    isOpen: false,
  });
  // The keyboard covers the bottom inset, so a sheet's padding for it can go under the keyboard.
  const keyboardOffset = Math.min(0, SCREEN_MARGIN - useSafeAreaInsets().bottom);
  const [isPresented, setIsPresented] = useState(false);
  const focusTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const interceptorRef = useRef<(() => void) | null>(null);

  const [controls] = useState<ModalControls>(() => {
    const closeModal = (): void => setState((state) => ({ ...state, isOpen: false }));
    return {
      showModal: (nextContent) =>
        setState((state) => ({
          content: nextContent,
          contentKey: state.contentKey + 1,
          isOpen: true,
        })),
      closeModal,
      dismissModal: () => (interceptorRef.current ?? closeModal)(),
      setDismissInterceptor: (interceptor) => {
        interceptorRef.current = interceptor;
      },
    };
  });

  // Swapping the content leaves `isOpen` true, so the focus returns to the first trigger.
  useEffect(() => {
    if (!isOpen) return;
    clearTimeout(focusTimerRef.current);
    const trigger = getLastActivatedElement();
    return () => {
      setIsPresented(false);
      focusTimerRef.current = setTimeout(() => focusElement(trigger), FOCUS_RETURN_DELAY_MS);
    };
  }, [isOpen]);

  return (
    <ModalContext value={controls}>
      <ModalPresentedContext value={isPresented}>
        {children}
        <Modal
          visible={isOpen}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
          onShow={() => setIsPresented(true)}
          onRequestClose={controls.dismissModal}
        >
          {/* A closing modal ignores touches, so the second tap of a double tap does nothing. */}
          <ThemedRoot background="scrim" isInert={!isOpen}>
            <Pressable
              aria-hidden
              focusable={false}
              testID="modal-backdrop"
              className="absolute inset-0 web:outline-none"
              onPress={controls.dismissModal}
            />
            <KeyboardAvoidingView
              behavior="padding"
              keyboardVerticalOffset={keyboardOffset}
              pointerEvents="box-none"
              style={{ flex: 1 }}
            >
              <Fragment key={contentKey}>{content}</Fragment>
            </KeyboardAvoidingView>
          </ThemedRoot>
        </Modal>
      </ModalPresentedContext>
    </ModalContext>
  );
}
