// This import also mocks the native parts of gesture-handler, Reanimated and worklets.
import "expo-router/testing-library";

import { Platform, Pressable, Share, View, useColorScheme } from "react-native";
import { useStore } from "zustand";

import { device, resetDevice } from "@/test/support/device";

const mockClipboard = {
  getStringAsync: jest.fn(async () => device.getState().clipboardText),
  setStringAsync: jest.fn(async (clipboardText) => {
    device.setState({ clipboardText });
    return true;
  }),
  isPasteButtonAvailable: Platform.OS === "ios",
  ClipboardPasteButton: ({ onPress }) => (
    <Pressable
      testID="system-paste-button"
      role="button"
      aria-label="Paste"
      onPress={() => onPress({ type: "text", text: device.getState().clipboardText })}
    />
  ),
};
jest.mock("expo-clipboard", () => mockClipboard);

const mockLocalization = { useLocales: () => useStore(device, (state) => state.locales) };
jest.mock("expo-localization", () => mockLocalization);

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

// Screen tests provide a MemoryStore, so nothing calls this module.
jest.mock("expo-sqlite", () => ({}));

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));

// The preset's mock of this hook always returns "light".
useColorScheme.mockImplementation(function useDeviceColorScheme() {
  return useStore(device, (state) => state.colorScheme);
});

// A mounted host view has this property, and the preset's mock of View lacks it.
View.prototype.isConnected = true;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2025, 2, 20, 12, 0) });
  jest.clearAllMocks();
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  resetDevice();
});
