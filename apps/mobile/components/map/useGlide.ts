import { straightLineM, type LatLng } from '@frp/core';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

export const GLIDE_MS = 1500;
/** Further than a vehicle goes between two positions: sliding there would show a path never taken. */
const JUMP_M = 600;

/** Follows `target` smoothly where `moves`, from wherever the last glide had got to. */
export function useGlide({ lat, lng }: LatLng, moves: boolean): LatLng {
  const [shown, setShown] = useState({ lat, lng });
  const latest = useRef(shown);

  useEffect(() => {
    const from = latest.current;
    if (!moves || (from.lat === lat && from.lng === lng)) return;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => {
      const left = 1 - value;
      latest.current = { lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left };
      setShown(latest.current);
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (!progress.hasListeners()) return;
      const jumps = still || straightLineM(from, { lat, lng }) > JUMP_M;
      Animated.timing(progress, {
        toValue: 1,
        duration: jumps ? 0 : GLIDE_MS,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: false,
      }).start();
    });
    return () => {
      progress.stopAnimation();
      progress.removeAllListeners();
    };
  }, [lat, lng, moves]);

  return moves ? shown : { lat, lng };
}
