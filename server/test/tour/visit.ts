import {
  addDays,
  instantAt,
  toIso,
  type Booking,
  type Period,
} from '@doctor-companion/domain';

/** A request that the server should accept, with the parts of its path kept apart. */
export interface Call {
  token?: string;
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean>;
  body?: object;
}

/** A running server, one doctor of its, and the keys that reach that doctor. */
export interface Site {
  /** Throws on a refusal. */
  send<Reply>(route: string, call: Call): Promise<Reply>;
  /** The text of all mail so far. */
  mail(): Promise<string[]>;
  /** A number that it has not given before. */
  next(): number;
  today: string;
  operator: string;
  staff: string;
  facility: {id: string; timezone: string};
  otherFacilityId: string;
  doctor: {id: string; username: string; password: string; token: string};
}

/**
 * For each route: sets up what a request needs, and gives the request unsent.
 * Any visit can be made again and again. Text in brackets names a variant.
 */
export type Visits = Record<string, (site: Site) => Call | Promise<Call>>;

export function methodAndUrl(route: string, {params = {}, query = {}}: Call) {
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, String(value)]),
  );
  return {method, url: search.size > 0 ? `${path}?${search}` : path};
}

export const on = (token: string, {id}: {id: string}, body?: object): Call => ({
  token,
  params: {id},
  body,
});

/** A day that nothing else uses, well beyond any sample data. */
export function freshDay({today, facility, next}: Site) {
  const date = addDays(today, 100 + next());
  const at = (time: string) => toIso(instantAt(date, time, facility.timezone));
  return {
    date,
    at,
    hours: {
      facilityId: facility.id,
      startDate: date,
      endDate: date,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      dailyStart: '09:00',
      dailyEnd: '12:00',
      slotMinutes: 30,
    },
  };
}
type Day = ReturnType<typeof freshDay>;

export function draft(site: Site, day = freshDay(site)) {
  return site.send<Period>('POST /periods', {
    token: site.doctor.token,
    body: day.hours,
  });
}

export async function pending(site: Site, day?: Day) {
  return site.send<Period>(
    'POST /periods/:id/submit',
    on(site.doctor.token, await draft(site, day)),
  );
}

export async function approvedDay(site: Site) {
  const day = freshDay(site);
  const period = await site.send<Period>(
    'POST /platform/periods/:id/approve',
    on(site.staff, await pending(site, day)),
  );
  return {...day, period};
}

export function newBooking({doctor, facility}: Site, day: Day) {
  return {
    providerId: doctor.id,
    facilityId: facility.id,
    patientName: 'Omar Sample',
    patientAge: 41,
    patientSex: 'm',
    patientPhone: '+12025550142',
    visitType: 'in_person',
    startAt: day.at('09:00'),
    endAt: day.at('09:30'),
  };
}

export async function bookedDay(site: Site) {
  const day = await approvedDay(site);
  const booking = await site.send<Booking>('POST /platform/bookings', {
    token: site.staff,
    body: newBooking(site, day),
  });
  return {...day, booking};
}

/** The newest record of one of the doctor's lists. */
export async function firstOf<Item = {id: string}>(site: Site, path: string) {
  const {items} = await site.send<{items: Item[]}>(`GET ${path}`, {
    token: site.doctor.token,
    query: {limit: 1},
  });
  return items[0];
}
