import type {Call, Site, Visits} from './visit';

/** Small enough that 100 providers fill a page, as 10,000 do. */
const limit = 50;

const ownList =
  (query?: Call['query']) =>
  (site: Site): Call => ({token: site.doctor.token, query: {limit, ...query}});

type Filter = (site: Site) => Call['query'];

const PLATFORM_LISTS: Record<string, Record<string, Filter>> = {
  facilities: {all: () => ({limit: 2})},
  providers: {
    all: () => ({}),
    'by identifier': site => ({identifier: site.doctor.username}),
  },
  periods: {
    all: () => ({}),
    pending: () => ({status: 'pending'}),
    'pending, of a doctor': site => ({
      status: 'pending',
      providerId: site.doctor.id,
    }),
  },
  bookings: {
    all: () => ({}),
    'from today': site => ({from: `${site.today}T00:00:00Z`}),
    affected: () => ({affected: true}),
    'to decide': () => ({resolution: 'cancel_requested'}),
    'of a doctor': site => ({providerId: site.doctor.id}),
  },
  threads: {all: () => ({})},
  feedback: {
    all: () => ({}),
    closed: () => ({status: 'closed'}),
    'in review': () => ({status: 'in_review'}),
  },
  audit: {
    all: () => ({}),
    'of a doctor': site => ({providerId: site.doctor.id}),
  },
};

export const LIST_VISITS: Visits = {
  'GET /auth/sessions': ownList(),
  'GET /periods': ownList(),
  'GET /bookings': ownList(),
  'GET /bookings (affected)': ownList({affected: true}),
  'GET /unavailability': ownList(),
  'GET /notifications': ownList(),
  'GET /threads': ownList(),
  'GET /feedback': ownList(),
  'GET /platform/keys': site => ({token: site.operator, query: {limit: 2}}),
};

for (const [list, filters] of Object.entries(PLATFORM_LISTS)) {
  for (const [name, filter] of Object.entries(filters)) {
    for (const key of ['staff', 'operator'] as const) {
      LIST_VISITS[`GET /platform/${list} (${name}, ${key})`] = site => ({
        token: site[key],
        query: {limit, ...filter(site)},
      });
    }
  }
}
