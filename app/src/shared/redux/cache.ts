import {
  RECORD_KINDS,
  type Changes,
  type Profile,
  type RecordKind,
  type RecordOf,
  type Records,
} from '@doctor-companion/domain';
import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

type Tables = {[Kind in RecordKind]: EntityState<RecordOf<Kind>, string>};

interface AnyRecord {
  id: string;
  facilityId?: string;
  updatedAt?: string;
}

/** The phone's copy of what the server holds. Nothing unsent is ever in it. */
export interface CacheState extends Tables {
  /** Null until the first load has finished. */
  revision: number | null;
  /** When everything was last loaded afresh. */
  loadedAt: number;
  /** Arrives together with Today's bookings, ahead of the rest. */
  profile: Profile | null;
  unreadCount: number;
  /** Where the inbox's next page starts, if it has one. */
  inboxCursor: string | null;
}

const table = createEntityAdapter<AnyRecord>();

const initialState: CacheState = {
  revision: null,
  loadedAt: 0,
  profile: null,
  unreadCount: 0,
  inboxCursor: null,
  ...(Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, table.getInitialState()]),
  ) as Tables),
};

function tableOf(
  cache: CacheState,
  kind: RecordKind,
): EntityState<AnyRecord, string> {
  return cache[kind];
}

/** A late reply neither undoes a newer one nor brings back a withdrawn facility. */
function store(cache: CacheState, records: Partial<Records>) {
  const facilityIds = cache.profile?.provider.facilityIds ?? [];
  for (const kind of RECORD_KINDS) {
    const {entities} = tableOf(cache, kind);
    const arrived: AnyRecord[] = records[kind] ?? [];
    const wanted = arrived.filter(
      ({id, facilityId, updatedAt = ''}) =>
        (!facilityId || facilityIds.includes(facilityId)) &&
        updatedAt >= (entities[id]?.updatedAt ?? ''),
    );
    if (wanted.length > 0) {
      table.setMany(tableOf(cache, kind), wanted);
    }
  }
}

function setProfile(cache: CacheState, profile: Profile) {
  const lost = cache.profile?.provider.facilityIds.filter(
    id => !profile.provider.facilityIds.includes(id),
  );
  cache.profile = profile;
  if (lost?.length) {
    for (const kind of RECORD_KINDS) {
      const gone = Object.values(tableOf(cache, kind).entities).filter(record =>
        lost.includes(record.facilityId ?? ''),
      );
      table.removeMany(
        tableOf(cache, kind),
        gone.map(record => record.id),
      );
    }
  }
}

type Inbox = Pick<CacheState, 'unreadCount' | 'inboxCursor'>;
type FreshLoad = Inbox & {revision: number; loadedAt: number; records: Records};

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    todayLoaded(
      cache,
      {payload}: PayloadAction<{profile: Profile} & Pick<Records, 'bookings'>>,
    ) {
      setProfile(cache, payload.profile);
      store(cache, payload);
    },
    loadedAfresh(
      cache,
      {payload: {records, ...rest}}: PayloadAction<FreshLoad>,
    ) {
      Object.assign(cache, rest);
      for (const kind of RECORD_KINDS) {
        table.setAll(tableOf(cache, kind), records[kind]);
      }
    },
    caughtUp(cache, {payload}: PayloadAction<Changes>) {
      if (payload.profile) {
        setProfile(cache, payload.profile);
      }
      store(cache, payload.changed);
      payload.removed.forEach(({kind, id}) =>
        table.removeOne(tableOf(cache, kind), id),
      );
      cache.unreadCount = payload.unreadCount ?? cache.unreadCount;
      cache.revision = payload.revision;
    },
    recordsReceived(cache, {payload}: PayloadAction<Partial<Records>>) {
      store(cache, payload);
    },
    recordRemoved(
      cache,
      {payload}: PayloadAction<{kind: RecordKind; id: string}>,
    ) {
      table.removeOne(tableOf(cache, payload.kind), payload.id);
    },
    inboxPageLoaded(
      cache,
      {payload}: PayloadAction<Inbox & Pick<Records, 'notifications'>>,
    ) {
      store(cache, payload);
      cache.unreadCount = payload.unreadCount;
      cache.inboxCursor = payload.inboxCursor;
    },
  },
});

export const {
  todayLoaded,
  loadedAfresh,
  caughtUp,
  recordsReceived,
  recordRemoved,
  inboxPageLoaded,
} = cacheSlice.actions;
