import { useEffect, useRef } from 'react';
import type { Camera, SurfaceProps } from './types';

/**
 * Calls `move` when what should be in view changes, or the room for it does. `size` is absent
 * until the map can be moved. Props are compared by content, since callers make them afresh.
 */
export function useCamera(
  { camera, following, padding }: SurfaceProps,
  size: { width: number; height: number } | undefined,
  move: (camera: Camera, animated: boolean) => void,
): void {
  const applied = useRef<string>(undefined);
  const wanted = size && (following ? JSON.stringify([camera, padding, size]) : 'free');

  useEffect(() => {
    if (!wanted || wanted === applied.current) return;
    if (following) move(camera, applied.current !== undefined);
    applied.current = wanted;
  });
}
