import path from "node:path";
import type { Config } from "tailwindcss";

import { getPalette } from "./lib/theme/palette";

const colorTokens = Object.keys(getPalette("light", "orange"));

export default {
  // The paths are absolute because the dev/ root shares this configuration.
  content: ["app", "components"].map((directory) => path.join(__dirname, directory, "**/*.tsx")),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: Object.fromEntries(colorTokens.map((token) => [token, `var(--color-${token})`])),
    extend: { borderRadius: { card: "16px", key: "14px", button: "12px" } },
  },
} satisfies Config;
