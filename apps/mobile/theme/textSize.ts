/** A length that follows the reader's text size. Phones scale text by themselves. */
export const textSize = (points: number): number => points;
