import {button} from './fixtures';

/** A time in Asia/Riyadh, by default on the stand-in's Monday. */
export const riyadh = (time, date = '2027-05-24') => `${date}T${time}:00+03:00`;

export const bookingRows = page =>
  page.getByRole('button', {name: /^\d\d:\d\d, /});

export async function openBooking(page, patientName = 'Omar Sample') {
  await bookingRows(page).filter({hasText: patientName}).click();
  await button(page, 'Back').waitFor();
}

export const statusOnServer =
  (server, {id}) =>
  async () =>
    (await server.platform('GET', `/bookings/${id}`)).status;
