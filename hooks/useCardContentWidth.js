import { useWindowDimensions } from 'react-native';

import { SCREEN_MARGIN } from '../constants/theme';

const CARD_PADDING_AND_BORDER = 17;

/** The width inside a full-width Card. Known without measuring, so a chart draws in one pass. */
export function useCardContentWidth() {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING_AND_BORDER);
}
