import fc from 'fast-check';
import {
  bookingStatusSchema,
  canMark,
  isUnresolved,
  isUrgent,
  placesForVisit,
  providerStatusSchema,
} from '.';

const startAt = '2027-06-07T09:00:00.000Z';
const at = time => Date.parse(`2027-06-07T${time}Z`);

test.each([
  [
    '09:14:59.999',
    ['booked arrived', 'confirmed arrived', 'arrived completed'],
  ],
  [
    '09:15',
    [
      'booked arrived',
      'booked no_show',
      'confirmed arrived',
      'confirmed no_show',
      'arrived completed',
    ],
  ],
])("at %s, a doctor's changes are exactly these", (time, allowed) => {
  const changes = bookingStatusSchema.options.flatMap(status =>
    providerStatusSchema.options
      .filter(to => canMark({status, startAt}, to, at(time)))
      .map(to => `${status} ${to}`),
  );
  expect(changes).toEqual(allowed);
});

const affected = {
  startAt,
  status: 'confirmed',
  affectedBy: 'e1',
  resolution: 'none',
};

test.each([
  [{}, true],
  [{resolution: 'reschedule_proposed'}, true],
  [{resolution: 'cancel_requested'}, true],
  [{resolution: 'resolved_rescheduled'}, false],
  [{resolution: 'resolved_cancelled'}, false],
  [{status: 'arrived'}, false],
  [{affectedBy: null}, false],
])(
  'with %j, unresolved is %s, and so is urgent from two hours before',
  (fields, unresolved) => {
    const booking = {...affected, ...fields};
    expect(isUnresolved(booking)).toBe(unresolved);
    expect(isUrgent(booking, at('06:59:59.999'))).toBe(false);
    expect(isUrgent(booking, at('07:00'))).toBe(unresolved);
  },
);

test('a visit fits exactly where each of its minutes lies in a slot', () => {
  const steps = fc.array(
    fc.record({length: fc.integer({min: 1, max: 6}), free: fc.boolean()}),
  );
  fc.assert(
    fc.property(steps, fc.integer({min: 1, max: 15}), (day, length) => {
      let end = 0;
      const slots = day
        .map(step => ({start: end, end: (end += step.length), free: step.free}))
        .filter(slot => slot.free);
      const isFree = minute =>
        slots.some(slot => slot.start <= minute && minute < slot.end);
      const expected = slots
        .filter(({start}) =>
          Array.from({length}, (_, offset) => start + offset).every(isFree),
        )
        .map(({start}) => ({start, end: start + length}));
      expect(placesForVisit(slots, length)).toEqual(expected);
    }),
    {seed: 1},
  );
});
