import { isPosition, type LatLng } from '@frp/core';
import { useEffect, useRef, useState } from 'react';

interface FollowingOptions {
  /** Changes when the map has something new to show. */
  subject: string;
  /** A pin step's position, which may only be the last one reported coming back. */
  centre?: LatLng;
  onCentreChange?: (centre: LatLng) => void;
}

interface Following {
  following: boolean;
  follow: () => void;
  onUserMove: () => void;
  onRest: (centre: LatLng) => void;
}

/** Decides whether the app or the user steers the map, and reports only the user's moves. */
export function useFollowing({ subject, centre, onCentreChange }: FollowingOptions): Following {
  const [following, setFollowing] = useState(true);
  // A short move can begin and end before the next render.
  const userSteers = useRef(false);
  const reported = useRef<LatLng[]>([]);
  const { lat, lng } = centre ?? {};

  const steer = (byUser: boolean): void => {
    userSteers.current = byUser;
    setFollowing(!byUser);
  };

  useEffect(() => steer(false), [subject]);
  useEffect(() => {
    if (reported.current.some((point) => point.lat === lat && point.lng === lng)) return;
    reported.current = [];
    steer(false);
  }, [lat, lng]);

  return {
    following,
    follow: () => steer(false),
    onUserMove: () => steer(true),
    onRest: (point) => {
      if (!onCentreChange || !userSteers.current || !isPosition(point)) return;
      reported.current.push(point);
      onCentreChange(point);
    },
  };
}
