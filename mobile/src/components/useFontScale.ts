import { useWindowDimensions } from 'react-native';

/** The largest `maxFontSizeMultiplier` that `Text` applies. */
const MAX_FONT_SCALE = 2;

/** The limit for text in a header or pinned footer, which must leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.5;

/** Returns the factor by which the phone's text size setting scales body text. */
export const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
