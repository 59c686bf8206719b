import { earliest, type Pass } from '@keystand/shared';

export const holderOf = ({ plate, employeeName }: Pass) => plate || employeeName || '—';

export const lastDayOf = ({ lastDay, stoppedOn }: Pass) => earliest(lastDay, stoppedOn ?? lastDay);

export function standingOf(pass: Pass, now: string) {
  if (lastDayOf(pass) < pass.firstDay) return { state: 'cancelled', tone: 'neutral' } as const;
  if (pass.endsAt <= now) return { state: 'lapsed', tone: 'neutral' } as const;
  return pass.startsAt > now
    ? ({ state: 'coming', tone: 'accent' } as const)
    : ({ state: 'running', tone: 'success' } as const);
}
