import { AccessibilityInfo, type HostInstance, Platform } from "react-native";

let lastActivatedElement: HostInstance | null = null;

export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Moves the screen reader's focus. In a browser, Modal manages the focus itself. */
export function focusElement(element: HostInstance | null): void {
  if (element?.isConnected && Platform.OS !== "web")
    AccessibilityInfo.sendAccessibilityEvent(element, "focus");
}

/** Records the control that the user activated, where the focus returns after a sheet closes. */
export function setLastActivatedElement(element: HostInstance | null): void {
  lastActivatedElement = element;
}

export function getLastActivatedElement(): HostInstance | null {
  return lastActivatedElement;
}
