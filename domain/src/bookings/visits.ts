import {HOUR_MS, type Interval} from '../time';
import type {FieldErrors} from '../wire';

export const MAX_VISIT_HOURS = 12;

/** Bounds how far back a search for the visits that meet a window must look. */
export const MAX_VISIT_MS = MAX_VISIT_HOURS * HOUR_MS;

export function visitErrors({start, end}: Interval): FieldErrors | undefined {
  if (end <= start) {
    const message = 'The end must be after the start.';
    return {endAt: {code: 'end_before_start', message}};
  }
  if (end - start > MAX_VISIT_MS) {
    const message = `A visit lasts at most ${MAX_VISIT_HOURS} hours.`;
    return {endAt: {code: 'too_long', message}};
  }
  return undefined;
}

/**
 * Every place for a visit of this length: it starts on a slot's start and
 * covers consecutive slots. `freeSlots` must be in order of start.
 */
export function placesForVisit(
  freeSlots: readonly Interval[],
  lengthMs: number,
): Interval[] {
  const places: Interval[] = [];
  let run: Interval | undefined;
  for (const slot of [...freeSlots].reverse()) {
    run = {
      start: slot.start,
      end: run?.start === slot.end ? run.end : slot.end,
    };
    if (slot.start + lengthMs <= run.end) {
      places.push({start: slot.start, end: slot.start + lengthMs});
    }
  }
  return places.reverse();
}
