import {
  toIso,
  type Interval,
  type Page,
  type Slot,
  type SlotsQuery,
} from '@doctor-companion/domain';
import {invalidField} from '../http/errors';

/** Slots are computed, not stored, so a cursor is the start of the next one. */
export async function pageOfSlots(
  {from, to, cursor, limit}: SlotsQuery,
  slotsIn: (range: Interval) => Promise<Interval[]>,
): Promise<Page<Slot>> {
  if (cursor && !/^\d{1,13}$/.test(cursor)) {
    throw invalidField(
      'cursor',
      'bad_cursor',
      'Use the nextCursor of this list.',
    );
  }
  const slots = await slotsIn({
    start: Math.max(Date.parse(from), Number(cursor ?? 0)),
    end: Date.parse(to),
  });
  return {
    items: slots
      .slice(0, limit)
      .map(({start, end}) => ({startAt: toIso(start), endAt: toIso(end)})),
    nextCursor: slots[limit]?.start.toString() ?? null,
  };
}
