import { PixelRatio } from 'react-native';

export const display = { getFontScale: () => PixelRatio.getFontScale() };
