import type { ReactElement } from 'react';
import { Image } from 'react-native';
import box from '@/assets/art/box.png';
import car from '@/assets/art/car.png';
import document from '@/assets/art/document.png';
import food from '@/assets/art/food.png';
import motorbike from '@/assets/art/motorbike.png';

const DRAWINGS = { box, car, document, food, motorbike };

export type ArtName = keyof typeof DRAWINGS;

const WIDE: readonly ArtName[] = ['motorbike', 'car'];

/** Decorative: the text beside it carries the label. */
export function Art({ name, height }: { name: ArtName; height: number }): ReactElement {
  const width = WIDE.includes(name) ? height * 1.5 : height;
  return <Image aria-hidden source={DRAWINGS[name]} style={{ width, height }} />;
}
