// This import also mocks the native parts of gesture-handler, Reanimated and worklets.
import "expo-router/testing-library";

import { Platform, Pressable, Share } from "react-native";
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

// The preset's useColorScheme is a constant. The real one follows the native module's events.
jest.unmock("react-native/Libraries/Utilities/useColorScheme");
jest.mock("react-native/Libraries/Utilities/NativeAppearance", () => ({
  __esModule: true,
  default: {
    getColorScheme: () => jest.requireActual("@/test/support/device").device.getState().colorScheme,
    setColorScheme: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2025, 2, 20, 12, 0) });
  jest.clearAllMocks();
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  resetDevice();
});
