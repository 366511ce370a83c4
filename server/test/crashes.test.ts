import {setTimeout as delay} from 'node:timers/promises';
import {HOUR_MS, addDays, toIso} from '@doctor-companion/domain';
import {OPERATOR_KEY, caller} from './processes';
import {storageForEachTest} from './storage';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);
const storage = storageForEachTest();

/**
 * A doctor and their office at work: each day's period is approved, replaced
 * and booked. Yields each write and is resumed with its reply, so that the same
 * write can be sent again after a crash.
 */
function* work(doctor, acknowledged) {
  const {id: providerId, facilityId, token} = doctor;
  for (let day = 0; ; day++) {
    const date = addDays('2100-01-01', day);
    const hours = {
      facilityId,
      startDate: date,
      endDate: date,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      dailyStart: '09:00',
      dailyEnd: '12:00',
      slotMinutes: 60,
    };
    let replacesId;
    for (let version = 0; version < 2; version++) {
      const {id} = yield [token, '/periods', {...hours, replacesId}];
      acknowledged.periods.set(id, 'draft');
      yield [token, `/periods/${id}/submit`];
      acknowledged.periods.set(id, 'pending');
      yield [OPERATOR_KEY, `/platform/periods/${id}/approve`];
      acknowledged.periods.set(id, 'approved');
      replacesId = id;
    }
    const start = Date.parse(`${date}T09:00:00+03:00`);
    const booking = yield [
      OPERATOR_KEY,
      '/platform/bookings',
      {
        providerId,
        facilityId,
        patientName: 'Omar Sample',
        patientAge: 41,
        patientSex: 'm',
        patientPhone: '+12025550142',
        visitType: 'in_person',
        startAt: toIso(start),
        endAt: toIso(start + HOUR_MS),
      },
    ];
    acknowledged.bookings.push(booking.id);
  }
}

/** Sends writes until the server is gone. The next call starts with the unanswered one. */
function writerFor(doctor, acknowledged) {
  const steps = work(doctor, acknowledged);
  let step = steps.next().value;
  let count = 0;
  return async (url, mayStop = () => false) => {
    do {
      const [token, path, body] = step;
      const key = {'idempotency-key': `${doctor.id} ${count}`};
      const reply = await caller(url, token)('POST', path, body, key).catch(
        error => {
          if (error.name !== 'TypeError') {
            throw error;
          }
        },
      );
      if (!reply) {
        return;
      }
      count++;
      step = steps.next(reply).value;
    } while (!mayStop());
  };
}

async function checkWhole(db, acknowledged) {
  const all = (table, ...columns) =>
    db.selectFrom(table).select(columns).execute();
  const ids = (rows, column = 'id') => rows.map(row => row[column]).sort();
  const periods = await all(
    'periods',
    'id',
    'status',
    'replacesId',
    'endedFrom',
  );
  const bookings = new Set(ids(await all('bookings', 'id')));
  const notices = await all('notifications', 'kind', 'refId');
  const noticed = kind =>
    ids(
      notices.filter(notice => notice.kind === kind),
      'refId',
    );

  const stage = status => ['draft', 'pending', 'approved'].indexOf(status);
  const stored = new Map(periods.map(({id, status}) => [id, status]));
  const lost = [...acknowledged.periods].filter(
    ([id, status]) => stage(stored.get(id)) < stage(status),
  );
  expect(lost).toEqual([]);
  expect(acknowledged.bookings.filter(id => !bookings.has(id))).toEqual([]);

  const approved = periods.filter(period => period.status === 'approved');
  const audited = (await all('audit', 'action')).filter(
    row => row.action === 'period_approved',
  );
  expect(noticed('period_decided')).toEqual(ids(approved));
  expect(audited).toHaveLength(approved.length);
  expect(ids(periods.filter(period => period.endedFrom))).toEqual(
    ids(
      approved.filter(period => period.replacesId),
      'replacesId',
    ),
  );
  expect(noticed('new_booking')).toEqual([...bookings]);
  return {periods: periods.length, bookings: bookings.size};
}

test(
  `${ROUNDS} rounds of kill -9 lose no acknowledged write and leave no half-made decision`,
  async () => {
    const serve = () => storage.serve({REQUESTS_PER_MINUTE: '1000000'});
    let server = await serve();
    const clinic = await server.facility();
    const acknowledged = {periods: new Map(), bookings: []};
    const writers = [];
    while (writers.length < 4) {
      const doctor = await server.doctor(clinic);
      const {accessToken} = await caller(server.url)('POST', '/auth/sign-in', {
        identifier: doctor.username,
        password: doctor.password,
      });
      writers.push(writerFor({...doctor, token: accessToken}, acknowledged));
    }
    const writeOnce = () =>
      Promise.all(writers.map(write => write(server.url, () => true)));

    for (let round = 0; round < ROUNDS; round++) {
      const crash = delay(100 + ((round * 137) % 300)).then(() =>
        server.stop('SIGKILL'),
      );
      await Promise.all([crash, ...writers.map(write => write(server.url))]);
      server = await serve();
      await storage.read(db => checkWhole(db, acknowledged));

      // Whether or not a cut-off write was made, sending it again makes it once.
      await writeOnce();
      expect(await storage.read(db => checkWhole(db, acknowledged))).toEqual({
        periods: acknowledged.periods.size,
        bookings: acknowledged.bookings.length,
      });
    }
    expect(acknowledged.periods.size).toBeGreaterThanOrEqual(writers.length);
  },
  60_000 + ROUNDS * 10_000,
);
