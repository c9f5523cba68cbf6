import { SETTING_OPTIONS } from "@/lib/settings/settings";
import { getPalette } from "@/lib/theme/palette";

const MIN_TEXT_CONTRAST = 4.5;
/** The text colors that components draw on each background, pressed and marked rows included. */
const TEXT_TOKENS_BY_BACKGROUND = {
  canvas: ["content", "content-subtle", "accent-text", "danger", "success"],
  card: ["content", "content-subtle", "accent-text", "danger", "success"],
  control: ["content", "content-subtle", "accent-text", "danger"],
  "accent-tint": ["content", "content-subtle", "accent-text"],
  "danger-tint": ["content", "content-subtle", "danger"],
  accent: ["on-accent"],
  danger: ["on-danger"],
  content: ["canvas", "inverse-accent-text"],
};

/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast formula gives the WCAG reference values", () => {
  expect(getContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(getContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(["light", "dark"])("in the %s scheme", (scheme) => {
  test.each(SETTING_OPTIONS.accent)("all text has 4.5:1 contrast with the %s accent", (accent) => {
    const palette = getPalette(scheme, accent);

    const pairs = Object.entries(TEXT_TOKENS_BY_BACKGROUND).flatMap(([background, textTokens]) =>
      textTokens.map((text) => ({
        text,
        background,
        contrast: getContrast(palette[text], palette[background]),
      })),
    );

    expect(pairs.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});
