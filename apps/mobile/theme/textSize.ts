import { PixelRatio } from 'react-native';

/** A font size or line height that follows the reader's text size. Phones scale these by themselves. */
export const textSize = (points: number): number => points;

/** A width or height that grows with the reader's text size. */
export const textRoom = (points: number): number => points * PixelRatio.getFontScale();
