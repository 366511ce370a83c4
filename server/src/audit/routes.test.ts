import {serverForEachTest} from '../../test/harness';
import {audit} from './record';

const server = serverForEachTest();

test("one doctor's entries are those of the key's own list that name the doctor", async () => {
  const clinic = await server.facility();
  const hospital = await server.facility({name: 'Central Hospital'});
  const doctor = await server.doctor(clinic, hospital);
  const colleague = await server.doctor(clinic);
  await server.write(async write => {
    const providerId = doctor.id;
    await audit(write, {action: 'account', providerId});
    await audit(write, {action: 'clinic', providerId, facilityId: clinic.id});
    await audit(write, {
      action: 'hospital',
      providerId,
      facilityId: hospital.id,
    });
    await audit(write, {action: 'colleague', providerId: colleague.id});
  });
  const actions = async (client, {id}) =>
    (await client.get(`/platform/audit?providerId=${id}`)).body.items.map(
      entry => entry.action,
    );

  expect(await actions(clinic.staff, doctor)).toEqual(['clinic', 'account']);
  expect(await actions(hospital.staff, colleague)).toEqual([]);
  expect(await actions(server.operator, doctor)).toEqual([
    'hospital',
    'clinic',
    'account',
  ]);
});
