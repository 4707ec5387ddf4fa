import type { OpeningHours } from '@frp/core';

/** Opening hours as people state them: one pair of times, and the days that it holds for. */
export interface Schedule {
  days: number[];
  from: string;
  to: string;
}

export function schedulesOf(hours: readonly OpeningHours[]): Schedule[] {
  const schedules: Schedule[] = [];
  for (const { day, from, to } of [...hours].sort((a, b) => a.day - b.day)) {
    const same = schedules.find((schedule) => schedule.from === from && schedule.to === to);
    if (!same) schedules.push({ days: [day], from, to });
    else if (!same.days.includes(day)) same.days.push(day);
  }
  return schedules;
}

export const hoursOf = (schedules: readonly Schedule[]): OpeningHours[] =>
  schedules.flatMap(({ days, from, to }) => days.map((day) => ({ day, from, to })));
