import type { ReactNode } from 'react';

export const TIME_ZONES = 'time-zones';

/** Suggestions for an input whose `list` is `TIME_ZONES`. */
export function TimeZones(): ReactNode {
  return (
    <datalist id={TIME_ZONES}>
      {Intl.supportedValuesOf('timeZone').map((zone) => (
        <option key={zone} value={zone} />
      ))}
    </datalist>
  );
}
