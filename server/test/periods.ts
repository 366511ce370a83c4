import {expectOk} from './clinic';
import {serverForEachTest} from './harness';

/** For each test: a doctor of two facilities, who has no period yet. */
export function periodsForEachTest() {
  const server = serverForEachTest();
  const world = {
    server,
    /** Mondays of June 2027, 09:00 to 12:00, at Harbor Clinic. */
    fields: change => ({
      facilityId: world.harbor.id,
      startDate: '2027-06-01',
      endDate: '2027-06-30',
      weekdays: [1],
      dailyStart: '09:00',
      dailyEnd: '12:00',
      slotMinutes: 30,
      ...change,
    }),
    draft: async change =>
      expectOk(await world.doctor.post('/periods', world.fields(change))),
    submit: ({id}) => world.doctor.post(`/periods/${id}/submit`),
    pending: async change =>
      expectOk(await world.submit(await world.draft(change))),
    decide: ({id}, decision, body) =>
      server.operator.post(`/platform/periods/${id}/${decision}`, body),
    approved: async change =>
      expectOk(await world.decide(await world.pending(change), 'approve')),
    read: async ({id}) => expectOk(await world.doctor.get(`/periods/${id}`)),
    notices: async () =>
      expectOk(await world.doctor.get('/notifications')).items.filter(
        ({kind}) => kind === 'period_decided',
      ),

    /** Runs a request, and checks that it wrote nothing. */
    async refused(request) {
      const everything = () =>
        Promise.all(
          ['periods', 'notifications', 'audit'].map(table =>
            server.db.selectFrom(table).selectAll().orderBy('id').execute(),
          ),
        );
      const before = await everything();
      const reply = await request();
      expect(await everything()).toEqual(before);
      return reply;
    },
  };
  beforeEach(async () => {
    world.harbor = await server.facility();
    world.dubai = await server.facility({
      name: 'Creek Hospital',
      timezone: 'Asia/Dubai',
    });
    world.doctor = await server.doctor(world.harbor, world.dubai);
  });
  return world;
}
