import {expectOk, invalidOn} from '../../test/clinic';
import {periodsForEachTest} from '../../test/periods';

const world = periodsForEachTest();
const {fields, draft, submit, pending, approved, decide, read, refused} = world;

describe('a draft', () => {
  test('needs only well-formed fields, and hears every broken rule at submit', async () => {
    const period = await draft({
      startDate: '2000-01-01',
      endDate: '2199-12-31',
      weekdays: [],
      dailyEnd: '02:00',
    });
    const {status, body} = await refused(() => submit(period));
    expect(status).toBe(422);
    expect(Object.keys(body.fields).sort()).toEqual([
      'dailyEnd',
      'endDate',
      'startDate',
      'weekdays',
    ]);
  });

  test.each([
    ['startDate', '2027-02-30'],
    ['dailyStart', '24:00'],
    ['weekdays', [0]],
    ['slotMinutes', 25],
    ['facilityId', 'elsewhere'],
  ])('is refused with %s %j', async (name, value) => {
    expect(
      await refused(() =>
        world.doctor.post('/periods', fields({[name]: value})),
      ),
    ).toMatchObject(invalidOn(name));
  });

  test('is not overwritten from a stale copy', async () => {
    const {id, updatedAt} = await draft();
    const put = change =>
      world.doctor.put(
        `/periods/${id}`,
        fields({...change, expectedUpdatedAt: updatedAt}),
      );
    expect(expectOk(await put({weekdays: [3, 1, 3]})).weekdays).toEqual([1, 3]);
    expect(await refused(() => put({}))).toMatchObject({
      status: 409,
      body: {current: {weekdays: [1, 3]}},
    });
  });

  test('reaches other phones when it is made and when it is deleted', async () => {
    const since = async after =>
      expectOk(await world.doctor.get(`/changes?after=${after}`));
    const {revision} = expectOk(await world.doctor.get('/changes'));
    const period = await draft();
    expect((await since(revision)).changed.periods).toEqual([period]);
    expectOk(await world.doctor.delete(`/periods/${period.id}`));
    expect((await since(revision)).removed).toEqual([
      {kind: 'periods', id: period.id},
    ]);
  });

  test('is hidden from other doctors and from the platform', async () => {
    const {id} = await draft();
    const other = await world.server.doctor(world.harbor);
    expect((await other.get(`/periods/${id}`)).status).toBe(404);
    expect((await refused(() => other.delete(`/periods/${id}`))).status).toBe(
      404,
    );
    expect((await refused(() => decide({id}, 'approve'))).status).toBe(404);
    expect(
      expectOk(await world.server.operator.get('/platform/periods')).items,
    ).toEqual([]);
  });
});

describe('submitting', () => {
  test('names a clashing period at another facility', async () => {
    const first = await approved();
    const second = await draft({
      facilityId: world.dubai.id,
      dailyStart: '12:00',
      dailyEnd: '14:00',
    });
    expect(
      (await refused(() => submit(second))).body.fields.overlap,
    ).toMatchObject({
      periodIds: [first.id],
      message: expect.stringContaining(
        'Harbor Clinic: Mon 09:00–12:00, 1–30 Jun 2027',
      ),
    });
  });

  test('20 overlapping periods at once leaves one pending', async () => {
    const drafts = await Promise.all(Array.from({length: 20}, () => draft()));
    const replies = await Promise.all(drafts.map(submit));
    expect(replies.map(({status}) => status).sort()).toEqual([
      200,
      ...Array(19).fill(422),
    ]);
    const {items} = expectOk(await world.doctor.get('/periods'));
    expect(items.filter(({status}) => status === 'pending')).toHaveLength(1);
  });

  test('makes a period read-only', async () => {
    const period = await pending();
    const url = `/periods/${period.id}`;
    for (const request of [
      () => submit(period),
      () => world.doctor.put(url, fields()),
      () => world.doctor.delete(url),
      () => decide(period, 'end', {from: '2027-06-10'}),
    ]) {
      expect(await refused(request)).toMatchObject({
        status: 409,
        body: {current: period},
      });
    }
  });
});

test('approve against withdraw has one winner', async () => {
  let approvals = 0;
  for (let weekday = 1; weekday <= 7; weekday++) {
    const period = await pending({weekdays: [weekday]});
    const replies = await Promise.all([
      decide(period, 'approve'),
      world.doctor.post(`/periods/${period.id}/withdraw`),
    ]);
    expect(replies.map(({status}) => status).sort()).toEqual([200, 409]);
    const won = replies[0].status === 200;
    approvals += Number(won);
    expect((await read(period)).status).toBe(won ? 'approved' : 'withdrawn');
  }
  expect(await world.notices()).toHaveLength(approvals);
});
