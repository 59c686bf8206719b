import { useRef } from 'react';

interface DayField {
  value: string;
  onChange: (day: string) => void;
}

/**
 * Sets a span's first day, and its usual last day unless a later one was chosen. A date that is being typed passes
 * through other days on its way, so a chosen last day that it overtook comes back.
 */
export function useDaySpan(firstDay: DayField, lastDay: DayField, usualLastDay: (first: string) => string) {
  const lastMove = useRef<{ chosen: string; to: string }>(undefined);

  return function startOn(first: string) {
    const shown = lastDay.value === usualLastDay(firstDay.value) ? '' : lastDay.value;
    const chosen = lastMove.current?.to === lastDay.value ? lastMove.current.chosen : shown;
    const to = first && chosen >= first ? chosen : usualLastDay(first);
    lastMove.current = { chosen: first && chosen, to };
    firstDay.onChange(first);
    lastDay.onChange(to);
  };
}
