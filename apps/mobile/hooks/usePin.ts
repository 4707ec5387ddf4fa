import { straightLineM, type LabelledPoint, type LatLng } from '@frp/core';
import { useState } from 'react';
import { useLabelled } from './places';
import { useSettled } from './useSettled';

const MAP_PAUSE_MS = 300;
/** A pin moved to a landmark's gate is still at that landmark. */
const LANDMARK_REACH_M = 150;

export interface PinStart extends LatLng {
  /** The name of the landmark that stands here. */
  text?: string;
}

interface Pin {
  position: LatLng;
  /** Undefined until the words are for exactly where the pin now stands. */
  spot: LabelledPoint | undefined;
  move: (to: LatLng) => void;
}

export function usePin(start: PinStart): Pin {
  const [position, setPosition] = useState<LatLng>(start);
  const settled = useSettled(position, MAP_PAUSE_MS);
  const labelled = useLabelled(settled);
  const landmark = straightLineM(start, settled) <= LANDMARK_REACH_M ? start.text : undefined;
  const current = position === settled ? labelled : undefined;
  return {
    spot: current && { ...current, text: landmark ?? current.text },
    position,
    // A map that is only resized reports the same spot again.
    move: (to) => setPosition((from) => (straightLineM(from, to) === 0 ? from : to)),
  };
}
