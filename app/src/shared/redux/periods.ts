import {
  sameFields,
  type Facility,
  type PeriodFields,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectWaiting} from './queue/selectors';
import {selectFacilities, selectFacility} from './selectors';
import type {RootState} from './store';

/** A draft as this phone has it, which the server has not yet been told. */
export interface PhoneDraft {
  clientId: string;
  periodId: string | null;
  fields: PeriodFields;
  facility: Facility;
}

/** Every cached period with its facility's name and zone, soonest first. */
export const selectPeriods = createSelector(
  [(state: RootState) => state.cache.periods.entities, selectFacilities],
  (periods, facilities): ZonedPeriod[] =>
    facilities
      .flatMap(({id, name, timezone}) =>
        Object.values(periods)
          .filter(period => period.facilityId === id)
          .map(period => ({...period, facilityName: name, timezone})),
      )
      .sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? -1 : 1)),
);

export const selectPeriod = (state: RootState, id?: string | null) =>
  selectPeriods(state).find(period => period.id === id);

export const selectPhoneDrafts = createSelector(
  [selectWaiting, selectFacilities],
  (actions, facilities): PhoneDraft[] =>
    actions.flatMap(action =>
      action.kind === 'periodDraft'
        ? facilities
            .filter(({id}) => id === action.fields.facilityId)
            .map(facility => ({
              clientId: action.id,
              periodId: action.periodId,
              fields: action.fields,
              facility,
            }))
        : [],
    ),
);

export const selectEdit = (state: RootState) => state.editor.current;

/** The edit that would be lost if another were opened. */
export function selectUnsavedEdit(state: RootState) {
  const edit = selectEdit(state);
  return edit &&
    !sameFields(edit.fields, edit.baseline) &&
    selectFacility(state, edit.fields.facilityId)
    ? edit
    : undefined;
}
