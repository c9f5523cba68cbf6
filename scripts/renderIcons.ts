/** Renders assets/icons/artwork.svg to the PNG files that app.config.ts references. */
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";

import { findChromium } from "./findChromium";

/** The values of the CSS variables in artwork.svg. */
type ArtworkColors = Record<"slot" | "paper" | "entries" | "shade" | "total", string>;

type IconVariant = {
  fileName: string;
  colors: ArtworkColors;
  /** Default: transparent. */
  backgroundColor?: string;
  /** The artwork's size relative to the image. Default: 1. */
  scale?: number;
  /** Width and height in pixels. Default: 1024. */
  size?: number;
  /** CSS declarations applied to the whole image. */
  style?: string;
};

const ICON_DIRECTORY = path.resolve(__dirname, "../assets/icons");
const ORANGE = "#FF6B00";
const INK = "#1A0D00";
const WHITE = "#FFFFFF";
const BLACK = "#000000";

const ON_ORANGE: ArtworkColors = {
  slot: INK,
  paper: WHITE,
  entries: INK,
  shade: "#FFD2B0",
  total: ORANGE,
};
const ON_LIGHT: ArtworkColors = {
  slot: INK,
  paper: ORANGE,
  entries: INK,
  shade: "#D15800",
  total: WHITE,
};
const ON_DARK: ArtworkColors = { ...ON_LIGHT, slot: "#58585C", paper: "#FF8A3D", shade: "#D16A24" };
const GRAYSCALE: ArtworkColors = {
  slot: "#737373",
  paper: WHITE,
  entries: BLACK,
  shade: "#BFBFBF",
  total: BLACK,
};

/** Keeps the artwork inside the 66 dp safe circle of Android's 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.58;

const VARIANTS: IconVariant[] = [
  { fileName: "icon.png", colors: ON_ORANGE, backgroundColor: ORANGE },
  // iOS draws its own background behind the dark icon.
  { fileName: "ios-dark.png", colors: ON_DARK },
  { fileName: "ios-tinted.png", colors: GRAYSCALE, backgroundColor: BLACK },
  { fileName: "android-foreground.png", colors: ON_ORANGE, scale: ADAPTIVE_SCALE },
  // Android reads only the alpha channel of a monochrome icon.
  {
    fileName: "android-monochrome.png",
    colors: GRAYSCALE,
    backgroundColor: BLACK,
    scale: ADAPTIVE_SCALE,
    style: "filter: url(#luminance-to-alpha)",
  },
  { fileName: "splash-light.png", colors: ON_LIGHT },
  { fileName: "splash-dark.png", colors: ON_DARK },
  {
    fileName: "favicon.png",
    colors: ON_ORANGE,
    backgroundColor: ORANGE,
    scale: 1.1,
    size: 48,
    style: "border-radius: 22%",
  },
];

function buildHtml(artworkSvg: string, variant: IconVariant): string {
  const { colors, backgroundColor = "transparent", scale = 1, style = "" } = variant;
  const variables = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `<!doctype html>
    <style>
      body { margin: 0; overflow: hidden; ${variables.join(" ")} }
      main { height: 100vh; overflow: hidden; background: ${backgroundColor}; ${style} }
      main > svg { display: block; scale: ${scale}; }
    </style>
    <main>${artworkSvg}</main>
    <svg>
      <filter id="luminance-to-alpha" color-interpolation-filters="sRGB">
        <feColorMatrix type="luminanceToAlpha" />
      </filter>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  const artworkSvg = readFileSync(path.join(ICON_DIRECTORY, "artwork.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      const { fileName, size = 1024 } = variant;
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(buildHtml(artworkSvg, variant));
      await page.screenshot({ path: path.join(ICON_DIRECTORY, fileName), omitBackground: true });
      console.log(`Rendered ${fileName} (${size} × ${size})`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
