import type {Facility} from '@doctor-companion/domain';
import type {RootState} from './store';

const NO_FACILITIES: Facility[] = [];

export const selectOnline = (state: RootState) => state.status.online;

export const selectFacilities = (state: RootState) =>
  state.cache.profile?.facilities ?? NO_FACILITIES;

export const selectFacility = (state: RootState, id: string) =>
  selectFacilities(state).find(facility => facility.id === id);

/** The zone for times that belong to no one facility: that of the first. */
export const selectHomeZone = (state: RootState) =>
  selectFacilities(state)[0]?.timezone ?? 'UTC';

export const selectStorageFailing = (state: RootState) =>
  Object.values(state.status.failingStorage).includes(true);
