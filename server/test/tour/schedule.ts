import type {Unavailability} from '@doctor-companion/domain';
import {
  approvedDay,
  bookedDay,
  draft,
  firstOf,
  freshDay,
  newBooking,
  on,
  pending,
  type Site,
  type Visits,
} from './visit';

/** A booked morning, and an emergency that may be declared for it. */
async function emergencyDay(site: Site) {
  const latest = await firstOf<Unavailability>(site, '/unavailability');
  if (latest?.status === 'active') {
    await site.send(
      'POST /unavailability/:id/end',
      on(site.doctor.token, latest),
    );
  }
  const day = await bookedDay(site);
  const window = {startAt: day.at('08:00'), endAt: day.at('10:00')};
  const declare = {
    token: site.doctor.token,
    body: {...window, reasonCategory: 'illness'},
  };
  return {...day, window, declare};
}

async function affectedDay(site: Site) {
  const day = await emergencyDay(site);
  const emergency = await site.send<Unavailability>(
    'POST /unavailability',
    day.declare,
  );
  const propose = on(site.doctor.token, day.booking, {
    action: 'propose',
    startAt: day.at('11:00'),
  });
  return {emergency, booking: day.booking, propose};
}

const wholeOf = ({at}: {at(time: string): string}) => ({
  from: at('00:00'),
  to: at('24:00'),
});

export const PERIOD_VISITS: Visits = {
  'GET /periods/:id': async site => on(site.doctor.token, await draft(site)),
  'POST /periods': site => ({
    token: site.doctor.token,
    body: freshDay(site).hours,
  }),
  'PUT /periods/:id': async site =>
    on(site.doctor.token, await draft(site), freshDay(site).hours),
  'DELETE /periods/:id': async site => on(site.doctor.token, await draft(site)),
  'POST /periods/:id/submit': async site =>
    on(site.doctor.token, await draft(site)),
  'POST /periods/:id/withdraw': async site =>
    on(site.doctor.token, await pending(site)),
  'GET /platform/periods/:id': async site =>
    on(site.staff, await pending(site)),
  'POST /platform/periods/:id/approve': async site =>
    on(site.staff, await pending(site)),
  'POST /platform/periods/:id/reject': async site =>
    on(site.staff, await pending(site), {reason: 'No room.'}),
  async 'POST /platform/periods/:id/end'(site) {
    const {period, date} = await approvedDay(site);
    return on(site.staff, period, {from: date});
  },
};

export const BOOKING_VISITS: Visits = {
  'GET /bookings/:id': async site =>
    on(site.doctor.token, (await bookedDay(site)).booking),
  async 'POST /bookings/:id/status'(site) {
    const {booking} = await bookedDay(site);
    return on(site.doctor.token, booking, {
      status: 'arrived',
      expectedUpdatedAt: booking.updatedAt,
    });
  },
  'POST /bookings/:id/note': async site =>
    on(site.doctor.token, (await bookedDay(site)).booking, {note: 'Recheck.'}),
  async 'GET /bookings/:id/slots'(site) {
    const day = await bookedDay(site);
    return {...on(site.doctor.token, day.booking), query: wholeOf(day)};
  },
  'POST /bookings/:id/resolution': async site =>
    (await affectedDay(site)).propose,

  'GET /unavailability/preview': async site => ({
    token: site.doctor.token,
    query: (await emergencyDay(site)).window,
  }),
  'POST /unavailability': async site => (await emergencyDay(site)).declare,
  'POST /unavailability/:id/end': async site =>
    on(site.doctor.token, (await affectedDay(site)).emergency),

  'GET /platform/providers/:id/slots': async site => ({
    ...on(site.staff, site.doctor),
    query: {facilityId: site.facility.id, ...wholeOf(await bookedDay(site))},
  }),
  'GET /platform/bookings/:id': async site =>
    on(site.staff, (await bookedDay(site)).booking),
  'POST /platform/bookings': async site => ({
    token: site.staff,
    body: newBooking(site, await approvedDay(site)),
  }),
  'POST /platform/bookings (override)': site => ({
    token: site.staff,
    body: {...newBooking(site, freshDay(site)), override: true},
  }),
  async 'PATCH /platform/bookings/:id'(site) {
    const {booking, at} = await bookedDay(site);
    return on(site.staff, booking, {startAt: at('10:00'), endAt: at('10:30')});
  },
  'POST /platform/bookings/:id/confirm': async site =>
    on(site.staff, (await bookedDay(site)).booking),
  'POST /platform/bookings/:id/cancel': async site =>
    on(site.staff, (await bookedDay(site)).booking),
  async 'POST /platform/bookings/:id/resolution'(site) {
    const {booking, propose} = await affectedDay(site);
    await site.send('POST /bookings/:id/resolution', propose);
    return on(site.staff, booking, {decision: 'confirm'});
  },
};
