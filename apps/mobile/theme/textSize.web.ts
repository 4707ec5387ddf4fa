/** Browsers scale only relative units, which react-native-web takes but the shared types omit. */
export const textSize = (points: number): number => `${points / 16}rem` as unknown as number;

export const textRoom = textSize;
