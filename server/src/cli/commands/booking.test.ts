import {Command} from 'commander';
import {at, clinicForEachTest} from '../../../test/clinic';
import {bookingCommand} from './booking';

const clinic = clinicForEachTest();
const PATIENT = [
  '--patient',
  'Mei Tanaka',
  '--age',
  '٤١',
  '--sex',
  'Female',
  '--phone',
  '+1 (202) 555-0143',
];

let url;
beforeEach(async () => {
  url = await clinic.server.app.listen({host: '127.0.0.1', port: 0});
});

async function run(...args) {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command().exitOverride();
  bookingCommand(program);
  try {
    await program.parseAsync(
      ['booking', ...args, '--url', url, '--key', clinic.harbor.staff.token],
      {from: 'user'},
    );
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

test("a visit is booked, confirmed, moved and cancelled in the facility's time", async () => {
  const booking = JSON.parse(
    await run(
      'create',
      clinic.doctor.username,
      '25 May 2027 9am',
      '--end',
      '10:00',
      '--visit',
      'Follow-up',
      ...PATIENT,
      '--json',
    ),
  );
  expect(booking).toMatchObject({
    startAt: at('09:00'),
    endAt: at('10:00'),
    patientAge: 41,
    patientSex: 'f',
    visitType: 'follow_up',
  });

  await run('confirm', booking.id);
  await run('move', booking.id, '2027-05-25 10:30');
  expect(
    await run(
      'list',
      '--from',
      '2027-05-25',
      '--doctor',
      clinic.doctor.username,
    ),
  ).toMatch(/2027-05-25 10:30 +11:30 +Harbor Clinic +Mei Tanaka +confirmed/);
  const slots = await run(
    'slots',
    clinic.doctor.username,
    '--from',
    '2027-05-25',
  );
  expect(slots.match(/(?<=-25 )\S+/g)).toEqual([
    '09:00',
    '09:30',
    '10:00',
    '11:30',
  ]);

  await run('cancel', booking.id);
  expect(await run('show', booking.id)).toContain(
    'cancelled by Scheduling office',
  );
});

test('a time outside the slots needs --override', async () => {
  const create = [
    'create',
    clinic.doctor.username,
    '2027-05-25 18:00',
    '--minutes',
    '20',
    ...PATIENT,
  ];
  await expect(run(...create)).rejects.toThrow('not a free approved slot');
  expect(await run(...create, '--override')).toMatch(/End +18:20/);
});

test("a doctor's request is decided", async () => {
  const {id} = await clinic.book(at('09:00'));
  await clinic.activate(at('00:00'), at('24:00'));
  await clinic.doctor.post(`/bookings/${id}/resolution`, {action: 'cancel'});
  expect(await run('decide', id, 'Confirm')).toContain('resolved_cancelled');
});
