import { fontFamilies } from '@/constants/theme';

const FONT_WEIGHTS = {
  [fontFamilies.regular]: 400,
  [fontFamilies.medium]: 500,
  [fontFamilies.bold]: 700,
};

// Chromium on Linux selects a weight only among the fallback families that are named.
const FALLBACK_FAMILIES = '"Noto Sans CJK SC", "Noto Sans Devanagari", "Noto Sans Thai"';

const STYLE_RULES = Object.entries(FONT_WEIGHTS).map(
  ([family, weight]) =>
    `body [style*="${family}"] {
      font-family: ${family}, ${FALLBACK_FAMILIES} !important;
      font-weight: ${weight};
      font-synthesis: none;
    }`,
);

/**
 * Each weight of the app's font is a separate family, so a browser would draw the scripts that the
 * font lacks (Chinese, Korean, Thai, Devanagari) in the regular weight.
 */
export function FallbackFontWeights() {
  return <style>{STYLE_RULES.join('\n')}</style>;
}
