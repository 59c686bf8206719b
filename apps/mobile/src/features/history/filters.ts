import { shiftDay, type HistoryFilter } from '@keystand/shared';

/** Only a report's figure names a site, which may not be the active one. */
export type Filters = Partial<HistoryFilter>;

export interface FilterProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** Leaves out the filters that are blank. */
export const applied = (filters: Filters): Filters =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value?.trim()));

export const quickRanges = (today: string) =>
  [
    { name: 'all', from: undefined, to: undefined },
    { name: 'today', from: today, to: today },
    { name: 'yesterday', from: shiftDay(today, -1), to: shiftDay(today, -1) },
    { name: 'week', from: shiftDay(today, -6), to: today },
  ] as const;
