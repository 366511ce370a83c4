import {expectOk, invalidOn} from '../../test/clinic';
import {periodsForEachTest} from '../../test/periods';

const world = periodsForEachTest();
const {
  server,
  draft,
  submit,
  pending,
  approved,
  decide,
  read,
  refused,
  notices,
} = world;

async function freeStarts() {
  const range = 'from=2027-06-01T00:00:00Z&to=2027-07-01T00:00:00Z';
  const url = `/platform/providers/${world.doctor.id}/slots?facilityId=${world.harbor.id}&${range}`;
  return expectOk(await server.operator.get(url)).items.map(
    slot => slot.startAt,
  );
}

test("a reviewer pages through their own facility's periods, soonest first", async () => {
  const later = await pending({startDate: '2027-06-15', weekdays: [2]});
  const sooner = await pending();
  const elsewhere = await pending({facilityId: world.dubai.id, weekdays: [3]});
  const {staff} = world.harbor;
  const first = expectOk(
    await staff.get('/platform/periods?status=pending&limit=1'),
  );
  expect(first.items).toMatchObject([
    {id: sooner.id, providerName: 'Dr. Sample', dayCount: 4, slotCount: 24},
  ]);
  expect(
    expectOk(await staff.get(`/platform/periods?cursor=${first.nextCursor}`))
      .items,
  ).toMatchObject([{id: later.id}]);
  expect(
    (
      await refused(() =>
        staff.post(`/platform/periods/${elsewhere.id}/approve`),
      )
    ).status,
  ).toBe(404);
});

test('approval opens the slots, notifies and says who decided', async () => {
  const period = await pending();
  expect(await freeStarts()).toEqual([]);
  expectOk(
    await world.harbor.staff.post(`/platform/periods/${period.id}/approve`),
  );
  expect(await freeStarts()).toHaveLength(24);
  expect(await notices()).toMatchObject([
    {refId: period.id, title: 'Period approved'},
  ]);
  expect(
    (await read(period)).history.map(({action, by}) => `${action} ${by}`),
  ).toEqual([
    'created Dr. Sample',
    'submitted Dr. Sample',
    'approved Scheduling office',
  ]);
});

test('a period that has wholly passed cannot be approved', async () => {
  const period = await pending();
  server.clock.set('2027-06-30T21:00:00Z');
  expect((await refused(() => decide(period, 'approve'))).status).toBe(409);
});

test('a rejection needs a reason, and frees the hours', async () => {
  const period = await pending();
  expect(
    await refused(() => decide(period, 'reject', {reason: ' '})),
  ).toMatchObject(invalidOn('reason'));
  expectOk(await decide(period, 'reject', {reason: 'No room.'}));
  expect(await read(period)).toMatchObject({
    status: 'rejected',
    reviewerReason: 'No room.',
  });
  expect(await notices()).toHaveLength(1);
  await pending();
});

test('an end only moves earlier, and frees the dates from it', async () => {
  const period = await approved();
  expect(
    await refused(() => decide(period, 'end', {from: '2027-07-01'})),
  ).toMatchObject(invalidOn('from'));
  expectOk(await decide(period, 'end', {from: '2027-06-14'}));
  expect(
    (await refused(() => decide(period, 'end', {from: '2027-06-20'}))).status,
  ).toBe(409);
  expect(await freeStarts()).toHaveLength(6);
  expect(await notices()).toHaveLength(2);
  await pending({startDate: '2027-06-14'});
});

describe('a replacement', () => {
  const changeTo = (old, change) => ({
    replacesId: old.id,
    startDate: '2027-06-14',
    ...change,
  });

  test('shows what it drops, and takes over at approval without touching a booking', async () => {
    const old = await approved();
    const booking = expectOk(
      await server.operator.post('/platform/bookings', {
        providerId: world.doctor.id,
        facilityId: world.harbor.id,
        patientName: 'Mei Sample',
        patientAge: 41,
        patientSex: 'f',
        patientPhone: '+12025550143',
        visitType: 'video',
        startAt: '2027-06-14T06:00:00Z',
        endAt: '2027-06-14T06:30:00Z',
      }),
    );
    const change = await pending(
      changeTo(old, {endDate: '2027-06-25', dailyStart: '11:00'}),
    );
    expect(
      expectOk(await server.operator.get(`/platform/periods/${change.id}`))
        .replacement,
    ).toMatchObject({
      replaces: {id: old.id},
      droppedDates: ['2027-06-28'],
      bookingsOutside: [{id: booking.id}],
    });
    expect(await freeStarts()).toHaveLength(23);

    expectOk(await decide(change, 'approve'));
    expect(await read(old)).toMatchObject({
      status: 'approved',
      endDate: '2027-06-30',
      endedFrom: '2027-06-14',
    });
    expect(await freeStarts()).toHaveLength(10);
    expect(
      expectOk(await server.operator.get(`/platform/bookings/${booking.id}`)),
    ).toEqual(booking);
  });

  test('does not revive dates that were ended meanwhile', async () => {
    const old = await approved();
    const change = await pending(changeTo(old));
    expectOk(await decide(old, 'end', {from: '2027-06-05'}));
    expectOk(await decide(change, 'approve'));
    expect((await read(old)).endedFrom).toBe('2027-06-05');
  });

  test('must name a period that it can replace', async () => {
    const old = await approved();
    await pending(changeTo(old));
    for (const [code, change] of [
      ['not_replaceable', {replacesId: 'unknown'}],
      ['not_replaceable', {facilityId: world.dubai.id}],
      ['not_in_force', {startDate: '2027-07-01', endDate: '2027-07-31'}],
      ['already_replaced', {startDate: '2027-06-01', endDate: '2027-06-08'}],
    ]) {
      const period = await draft(changeTo(old, change));
      expect(await refused(() => submit(period))).toMatchObject(
        invalidOn('replacesId', code),
      );
    }
  });
});

test('a facility that withdraws ends and rejects its periods for good', async () => {
  const [inForce, waiting] = [await approved(), await pending({weekdays: [2]})];
  const url = `/platform/providers/${world.doctor.id}/facilities/${world.harbor.id}`;
  expectOk(await world.harbor.staff.delete(url));
  expect(expectOk(await world.doctor.get('/periods')).items).toEqual([]);
  expectOk(await world.harbor.staff.put(url));
  expect((await read(inForce)).endedFrom).toBe('2027-05-24');
  expect((await read(waiting)).status).toBe('rejected');
  expect(await freeStarts()).toEqual([]);
});
