import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { type HostInstance, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { focusElement } from "@/lib/platform/screenReader";

interface ModalHeadingProps {
  label: string;
  children: ReactNode;
}

/** The element of a modal that takes the screen reader's focus when it opens. */
export function ModalHeading({ label, children }: ModalHeadingProps): ReactElement {
  const elementRef = useRef<HostInstance>(null);
  useEffect(() => focusElement(elementRef.current), []);
  return (
    <View ref={elementRef} accessible role="heading" aria-label={label} className="shrink grow">
      {children}
    </View>
  );
}

export function ModalTitle({ title }: { title: string }): ReactElement {
  return (
    <ModalHeading label={title}>
      <AppText variant="title" maxScale={1.75}>
        {title}
      </AppText>
    </ModalHeading>
  );
}
