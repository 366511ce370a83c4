import fc from 'fast-check';
import {quickIso} from './quickIso';

test('it spells every instant as Date does', () => {
  const dates = fc.date({
    min: new Date(0),
    max: new Date('2200-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, date => {
      expect(quickIso(date.getTime())).toBe(date.toISOString());
    }),
    {seed: 1, numRuns: 2000},
  );
});
