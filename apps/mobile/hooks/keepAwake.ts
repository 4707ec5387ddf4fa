import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useForeground } from './foreground';

const TAG = 'on-duty';

export function useScreenAwake(): void {
  // A browser drops its wake lock when the page is hidden, so it is taken again on each return.
  const foreground = useForeground();
  useEffect(() => {
    if (!foreground) return;
    // Battery savers and pages without HTTPS refuse it; the screen then dims as usual.
    const held = activateKeepAwakeAsync(TAG).then(
      () => true,
      () => false,
    );
    return () => void held.then((isHeld) => (isHeld ? deactivateKeepAwake(TAG) : undefined));
  }, [foreground]);
}
