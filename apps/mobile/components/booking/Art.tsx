import type { ReactElement } from 'react';
import { Image } from 'react-native';
import box from '@/assets/art/box.png';
import car from '@/assets/art/car.png';
import document from '@/assets/art/document.png';
import food from '@/assets/art/food.png';
import motorbike from '@/assets/art/motorbike.png';

const DRAWINGS = { box, car, document, food, motorbike };

export type ArtName = keyof typeof DRAWINGS;

/** Decorative: the text beside it carries the label. */
export function Art({ name, width }: { name: ArtName; width: number }): ReactElement {
  return <Image aria-hidden source={DRAWINGS[name]} style={{ width, height: (width * 2) / 3 }} />;
}
