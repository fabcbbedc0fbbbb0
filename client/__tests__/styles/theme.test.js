import { BUTTON_VARIANTS } from "../../src/components/shared/Button";
import * as theme from "../../src/styles/theme";
import { findMatches, readSourceFiles } from "../support/sourceFiles";

const WCAG_AA_CONTRAST = 4.5;
const TONES = ["primary", "sameDay", "success", "warning", "danger", "neutral"];

const sourceFiles = readSourceFiles("client/src", ".js").filter(
  ({ path }) => !path.endsWith("theme.js"),
);

/** Resolves source text such as "colors.primary[700]". */
const resolveReference = (reference) =>
  reference.match(/\w+/g).reduce((value, name) => value?.[name], theme);

const computeLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test("every reference to the theme resolves", () => {
  const exportNames = Object.keys(theme).join("|");
  const pattern = new RegExp(`(?<!\\w\\.?)((?:${exportNames})\\.\\w+(?:\\[\\d+\\])?)`, "g");

  const references = findMatches(sourceFiles, pattern);

  expect(references.filter(({ value }) => resolveReference(value) === undefined)).toEqual([]);
});

test("every literal tone is a colour ramp", () => {
  const tones = findMatches(sourceFiles, /\btone(?:=| = |: )"(\w+)"/g);

  expect(tones.filter(({ value }) => !resolveReference(`colors.${value}[800]`))).toEqual([]);
});

test("every shade that is looked up by tone exists in each ramp", () => {
  const shades = findMatches(sourceFiles, /(?:colors\[[\w.]+\]|\bramp)\[(\d+)\]/g);

  const references = shades.flatMap(({ value }) => TONES.map((tone) => `colors.${tone}[${value}]`));

  expect(references.filter((reference) => !resolveReference(reference))).toEqual([]);
});

test("no colour literal is outside the theme", () => {
  const pattern = /#[0-9a-f]{3,8}\b|\b(?:rgb|hsl)a?\(|color(?:=|: )"\w+"/i;

  expect(sourceFiles.filter(({ text }) => pattern.test(text)).map(({ path }) => path)).toEqual([]);
});

describe("WCAG AA contrast", () => {
  const BACKGROUNDS_BY_TEXT_COLOR = [
    ["neutral[900]", ["white", "neutral[100]", ...TONES.map((tone) => `${tone}[50]`)]],
    ["neutral[700]", ["white", "neutral[100]"]],
    ["neutral[600]", ["white", "neutral[50]", "neutral[100]", "neutral[200]", "primary[50]"]],
    ["neutral[500]", ["white", "neutral[50]"]],
    ["white", ["primary[700]", "danger[600]", "neutral[800]", "neutral[900]", "neutral[950]"]],
    ["primary[100]", ["primary[700]"]],
    ["primary[300]", ["neutral[900]", "neutral[950]"]],
    ...TONES.map((tone) => [`${tone}[700]`, ["white", "neutral[50]", `${tone}[50]`]]),
    ...TONES.map((tone) => [`${tone}[800]`, [`${tone}[50]`, `${tone}[100]`]]),
  ];

  test.each(BACKGROUNDS_BY_TEXT_COLOR)("holds for %s text on %j", (textColor, backgrounds) => {
    const getColor = (name) => resolveReference(`colors.${name}`);

    const contrasts = backgrounds.map((name) =>
      computeContrast(getColor(textColor), getColor(name)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });

  test.each(Object.entries(BUTTON_VARIANTS))(
    "holds for the %s button",
    (_, { text, background }) => {
      const { transparent, neutral } = theme.colors;

      const contrast = computeContrast(text, background === transparent ? neutral[50] : background);

      expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
    },
  );
});
