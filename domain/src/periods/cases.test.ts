import {toIso} from '../time';
import cases from './cases.json';
import {slotsOf} from './slots';
import {checkPeriod} from './validation';

const now = Date.parse(cases.now);
const check = (period, others = []) =>
  checkPeriod(period, {now, timezone: period.timezone, others});

test.each(cases.validation)('validation: $name', ({period, errorFields}) => {
  expect(Object.keys(check(period).errors).sort()).toEqual(errorFields);
});

test.each(cases.overlap)(
  'overlap: $name',
  ({existing, submitted, overlaps}) => {
    for (const [ours, theirs] of [
      [submitted, existing],
      [existing, submitted],
    ]) {
      const {errors} = check(ours, [
        {...theirs, id: 'other', status: 'approved'},
      ]);
      expect(errors.overlap?.periodIds).toEqual(
        overlaps ? ['other'] : undefined,
      );
    }
  },
);

test.each(cases.slots)('slots: $name', ({period, slotStarts}) => {
  expect(slotsOf(period).map(slot => toIso(slot.start))).toEqual(slotStarts);
});
