import {
  changeOf,
  checkPeriod,
  copyOf,
  fixesFor,
  formatWeekdays,
  impactOf,
  repeatOf,
  runningOut,
  summaryOf,
  weekOf,
} from '.';

const now = Date.parse('2027-05-24T09:00:00Z');
const june = (change = {}) => ({
  facilityId: 'harbor',
  startDate: '2027-06-01',
  endDate: '2027-06-30',
  weekdays: [1],
  dailyStart: '09:00',
  dailyEnd: '12:00',
  slotMinutes: 30,
  replacesId: null,
  ...change,
});
const approved = (change = {}) => ({
  id: 'old',
  status: 'approved',
  facilityName: 'Harbor Clinic',
  timezone: 'Asia/Riyadh',
  endedFrom: null,
  ...june(change),
});
const against = (...others) => ({now, timezone: 'Asia/Riyadh', others});

function fixes(fields, context) {
  const found = fixesFor(fields, checkPeriod(fields, context).clashes, context);
  return Object.fromEntries(found.map(fix => [fix.kind, fix.fields]));
}

describe('a clash', () => {
  test('across zones is told on both clocks', () => {
    const dubai = approved({
      timezone: 'Asia/Dubai',
      dailyStart: '12:00',
      dailyEnd: '14:00',
    });
    expect(checkPeriod(june(), against(dubai)).errors.overlap.message).toBe(
      'Overlaps your approved period at Harbor Clinic: Mon 12:00–14:00, 1–30 Jun 2027. They first meet on Mon 7 Jun, 11:00–12:00 in Asia/Riyadh, which is Mon 7 Jun, 12:00–13:00 in Asia/Dubai.',
    );
    expect(fixes(june(), against(dubai)).endAt.dailyEnd).toBe('11:00');
  });

  test('has only the fixes that leave a valid period', () => {
    const ours = june({
      dailyStart: '11:00',
      dailyEnd: '14:00',
      weekdays: [1, 3],
    });
    expect(fixes(ours, against(approved()))).toEqual({
      startAt: {...ours, dailyStart: '12:00'},
      dropWeekdays: {...ours, weekdays: [3]},
      replace: {...ours, replacesId: 'old'},
    });
  });

  test('with two periods is fixed by the gap between them', () => {
    const evening = approved({
      id: 'late',
      dailyStart: '15:00',
      dailyEnd: '18:00',
    });
    expect(
      fixes(june({dailyEnd: '18:00'}), against(approved(), evening)),
    ).toEqual({moveHours: june({dailyStart: '12:00', dailyEnd: '15:00'})});
  });

  test.each(['draft', 'rejected', 'withdrawn'])(
    'never involves a %s period',
    status => {
      expect(checkPeriod(june(), against(approved({status}))).valid).toBe(true);
    },
  );

  test('is still found in a range of two centuries, which has no summary', () => {
    const ours = june({startDate: '2000-01-01', endDate: '2199-12-31'});
    const {errors, clashes} = checkPeriod(
      ours,
      against(approved({timezone: 'Asia/Dubai'})),
    );
    expect(Object.keys(errors)).toEqual(['startDate', 'endDate', 'overlap']);
    expect(clashes[0].meetings).toHaveLength(4);
    expect(summaryOf({...ours, timezone: 'Asia/Riyadh'})).toBeUndefined();
  });
});

describe('a clock change', () => {
  const sundays = june({
    timezone: 'America/New_York',
    startDate: '2028-03-05',
    endDate: '2028-03-12',
    weekdays: [7],
  });

  test('is named in the summary', () => {
    expect(
      summaryOf({...sundays, dailyStart: '01:00', dailyEnd: '04:10'}),
    ).toEqual({
      days: 2,
      slots: 10,
      slotsPerDay: 6,
      lastSlotAt: '03:30',
      leftoverMinutes: 10,
      clockChanges: [{date: '2028-03-12', slots: 4}],
    });
  });

  test('that swallows the only slot refuses the period', () => {
    const ours = {
      ...sundays,
      startDate: '2028-03-12',
      dailyStart: '02:00',
      dailyEnd: '03:00',
    };
    expect(
      checkPeriod(ours, {now, timezone: ours.timezone, others: []}).errors,
    ).toMatchObject({dailyEnd: {code: 'no_slot'}});
  });
});

test('a replacement reports only what it takes away', () => {
  const visit = (time, status = 'booked') => ({
    facilityId: 'harbor',
    status,
    startAt: `2027-06-${time}:00+03:00`,
    endAt: `2027-06-${time}:30+03:00`,
  });
  const bookings = [
    visit('07T09:00'),
    visit('14T09:00'),
    visit('14T09:30', 'cancelled'),
    visit('14T10:00'),
    visit('15T09:00'),
    visit('28T11:00'),
  ];
  const change = june({
    startDate: '2027-06-10',
    endDate: '2027-06-25',
    dailyStart: '10:00',
  });
  expect(
    impactOf(change, approved(), {now, periods: [approved()], bookings}),
  ).toEqual({
    droppedDates: ['2027-06-28'],
    bookingsOutside: [bookings[1], bookings[5]],
  });
});

test('copies, repeats and changes start on dates that can be submitted', () => {
  const dates = ({startDate, endDate}) => `${startDate} ${endDate}`;
  expect(dates(copyOf(approved(), '2027-05-24'))).toBe('2027-06-01 2027-06-30');
  expect(dates(copyOf(approved(), '2027-06-11'))).toBe('2027-06-11 2027-07-10');
  expect(dates(repeatOf(approved(), '2027-06-11'))).toBe(
    '2027-07-01 2027-07-30',
  );
  expect(dates(changeOf(approved(), '2027-06-11'))).toBe(
    '2027-06-12 2027-06-30',
  );
  expect(dates(changeOf(approved(), '2027-06-30'))).toBe(
    '2027-06-30 2027-06-30',
  );
});

test('hours are running out from 14 days before their end', () => {
  const on = (date, ...more) =>
    runningOut([approved(), ...more], Date.parse(date));
  expect(on('2027-06-15')).toEqual([]);
  expect(on('2027-06-16')).toMatchObject([{followedByPending: false}]);
  expect(on('2027-06-16', approved({endDate: '2027-07-30'}))).toEqual([]);
  expect(on('2027-07-01')).toEqual([]);
});

test('a week shows an ended period only until its end', () => {
  const ended = approved({weekdays: [1, 3], endedFrom: '2027-06-09'});
  expect(weekOf('2027-06-07', [ended]).map(day => day.periods.length)).toEqual([
    1, 0, 0, 0, 0, 0, 0,
  ]);
});

test('weekdays in a run of three or more are written as a range', () => {
  expect(formatWeekdays([1, 2, 4, 5, 6])).toBe('Mon, Tue, Thu–Sat');
});
