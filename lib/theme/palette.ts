export type ColorScheme = "light" | "dark";

const NEUTRAL_COLORS = {
  light: {
    canvas: "#F5F5F4",
    card: "#FFFFFF",
    "card-inset": "#F5F5F4",
    control: "#EAE9E7",
    divider: "#E4E4E7",
    content: "#111113",
    "content-subtle": "#5F6775",
    danger: "#C4281C",
    "on-danger": "#FFFFFF",
    "danger-tint": "#FDECEA",
    success: "#15753C",
    thumb: "#FFFFFF",
    track: "#C9CBD1",
    scrim: "#00000073",
    shadow: "#0000001F",
  },
  dark: {
    canvas: "#000000",
    card: "#1C1C1E",
    "card-inset": "#2A2A2C",
    control: "#2C2C2E",
    divider: "#38383A",
    content: "#FFFFFF",
    "content-subtle": "#A1A1A8",
    danger: "#FF6B61",
    "on-danger": "#1F0503",
    "danger-tint": "#3A1613",
    success: "#4ADE80",
    thumb: "#FFFFFF",
    track: "#55555A",
    scrim: "#000000A6",
    shadow: "#00000000",
  },
};

/** Per scheme: accent, on-accent, accent-text, accent-tint. */
const ACCENT_COLORS = {
  orange: {
    light: ["#FF6B00", "#1A0D00", "#B34200", "#FFF0E0"],
    dark: ["#FF8A3D", "#1A0D00", "#FF9A52", "#3A2210"],
  },
  blue: {
    light: ["#1F66E5", "#FFFFFF", "#1857C4", "#E4EEFF"],
    dark: ["#5EA0FF", "#03122B", "#7DB3FF", "#13284A"],
  },
  teal: {
    light: ["#14B8A6", "#02201C", "#0B6B62", "#DAF5F1"],
    dark: ["#2DD4BF", "#02201C", "#4FDECB", "#0E332F"],
  },
  green: {
    light: ["#5DBB2E", "#0C1D03", "#346D14", "#E8F6DD"],
    dark: ["#84D655", "#0C1D03", "#96DE6C", "#1F3313"],
  },
  violet: {
    light: ["#7343E8", "#FFFFFF", "#6334D3", "#EFE9FF"],
    dark: ["#A98BFF", "#150833", "#BBA3FF", "#2B1F4D"],
  },
  pink: {
    light: ["#D6246E", "#FFFFFF", "#B3175A", "#FFE7F1"],
    dark: ["#FF7AB0", "#2B0415", "#FF92BE", "#42162A"],
  },
} as const;

export type Accent = keyof typeof ACCENT_COLORS;

export type ColorToken =
  | keyof typeof NEUTRAL_COLORS.light
  | "accent"
  | "on-accent"
  | "accent-text"
  | "accent-tint"
  | "inverse-accent-text";

export type Palette = Record<ColorToken, string>;

export function getPalette(scheme: ColorScheme, accentName: Accent): Palette {
  const [accent, onAccent, accentText, accentTint] = ACCENT_COLORS[accentName][scheme];
  const [, , inverseAccentText] = ACCENT_COLORS[accentName][scheme === "light" ? "dark" : "light"];
  return {
    ...NEUTRAL_COLORS[scheme],
    accent,
    "on-accent": onAccent,
    "accent-text": accentText,
    "accent-tint": accentTint,
    // Accent text on a `content` background, as in the snackbar.
    "inverse-accent-text": inverseAccentText,
  };
}
