import { Dimensions } from "react-native";
import { createStore } from "zustand/vanilla";

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

export const DEVICE_LOCALES = {
  english: { languageTag: "en-US", decimalSeparator: ".", digitGroupingSeparator: "," },
  german: { languageTag: "de-DE", decimalSeparator: ",", digitGroupingSeparator: "." },
};

/** The operating system's state, which the mocks of the native modules read and write. */
export const device = createStore(() => ({
  clipboardText: "",
  locales: [DEVICE_LOCALES.english],
  colorScheme: "light",
}));

export function setWindowSize(size, fontScale = 1) {
  const metrics = { ...size, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

export function resetDevice() {
  device.setState(device.getInitialState());
  setWindowSize(WINDOW_SIZES.phone);
}
