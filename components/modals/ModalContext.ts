import { type ReactElement, createContext, use, useEffect } from "react";

export interface ModalControls {
  /** Shows `content`, a Sheet or Dialog, in place of any that is open. */
  showModal(content: ReactElement): void;
  closeModal(): void;
  /** Closes the modal unless its content intercepts. Backdrop taps and Android back call this. */
  dismissModal(): void;
  setDismissInterceptor(interceptor: (() => void) | null): void;
}

export const ModalContext = createContext<ModalControls | null>(null);

/** Whether the native modal has finished opening and has not been closed. */
export const ModalPresentedContext = createContext(false);

export function useModal(): ModalControls {
  const controls = use(ModalContext);
  if (!controls) throw new Error("useModal requires a ModalHost ancestor");
  return controls;
}

/** While `interceptor` is not null, a dismissal calls it instead of closing the modal. */
export function useDismissInterceptor(interceptor: (() => void) | null): void {
  const { setDismissInterceptor } = useModal();
  useEffect(() => {
    setDismissInterceptor(interceptor);
    return () => setDismissInterceptor(null);
  }, [interceptor, setDismissInterceptor]);
}
