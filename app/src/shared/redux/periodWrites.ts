import {sameFields, type Period} from '@doctor-companion/domain';
import {
  deleteDraftRequest,
  saveDraftRequest,
  submitPeriodRequest,
} from '../../services/api/periods';
import {RequestFailure, refusalOf} from '../../services/http/failure';
import {recordRemoved} from './cache';
import {edited, type Edit} from './editor';
import {selectEdit, selectPhoneDrafts} from './periods';
import {discarded, enqueued} from './queue/slice';
import {ask, refresh, requestRecord} from './requests';
import {selectOnline} from './selectors';
import type {AppThunk} from './store';

type DraftIds = Pick<Edit, 'periodId'> & Partial<Pick<Edit, 'clientId'>>;

/** Takes a draft's earlier offline saves out of the queue. */
export const dropPhoneDrafts =
  ({periodId, clientId}: DraftIds): AppThunk =>
  (dispatch, getState) =>
    selectPhoneDrafts(getState())
      .filter(
        draft =>
          draft.clientId === clientId ||
          (periodId !== null && draft.periodId === periodId),
      )
      .forEach(draft => dispatch(discarded(draft.clientId)));

const createOnce =
  (edit: Edit): AppThunk<Promise<Period>> =>
  async dispatch => {
    const createdWith = edit.createdWith ?? edit.fields;
    dispatch(edited({createdWith}));
    const request = {
      ...saveDraftRequest(null, createdWith),
      clientId: edit.clientId,
    };
    const period = await dispatch(requestRecord('periods', request)).catch(
      error => {
        if (refusalOf(error) && !edit.createdWith) {
          dispatch(edited({createdWith: null}));
        }
        throw error;
      },
    );
    dispatch(edited({periodId: period.id}));
    return period;
  };

/** Brings the server's draft in line with the editor, making it anew if it was deleted. */
const sendDraft =
  (edit: Edit): AppThunk<Promise<Period>> =>
  async (dispatch, getState) => {
    const known =
      getState().cache.periods.entities[edit.periodId ?? ''] ??
      (await dispatch(createOnce(edit)));
    const period = sameFields(known, edit.fields)
      ? known
      : await dispatch(
          requestRecord('periods', saveDraftRequest(known.id, edit.fields)),
        );
    dispatch(dropPhoneDrafts(edit));
    dispatch(edited({baseline: edit.fields}));
    return period;
  };

const keepOnPhone =
  (edit: Edit): AppThunk =>
  dispatch => {
    const {periodId, clientId, fields} = edit;
    dispatch(dropPhoneDrafts(edit));
    dispatch(
      enqueued(
        {kind: 'periodDraft', periodId, fields},
        periodId ? undefined : clientId,
      ),
    );
    dispatch(edited({baseline: fields}));
  };

/** Saves to the server or, when that cannot be reached, to the queue. */
export const saveDraft =
  (edit: Edit): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectOnline(getState())) {
      try {
        await dispatch(sendDraft(edit));
        return;
      } catch (error) {
        if (!(error instanceof RequestFailure) || refusalOf(error)) {
          throw error;
        }
      }
    }
    dispatch(keepOnPhone(selectEdit(getState()) ?? edit));
  };

/** Safe to repeat: a period that an unanswered try has already submitted is left as it is. */
export const submitPeriod =
  (edit: Edit): AppThunk<Promise<void>> =>
  async dispatch => {
    const period = await dispatch(sendDraft(edit));
    if (period.status === 'pending' || period.status === 'approved') {
      return;
    }
    await dispatch(
      requestRecord('periods', submitPeriodRequest(period.id)),
    ).catch(async error => {
      // The server may know of a clashing period that the cache does not.
      await dispatch(refresh());
      throw error;
    });
  };

export const deleteDraft =
  (draft: DraftIds): AppThunk<Promise<void>> =>
  async dispatch => {
    if (draft.periodId) {
      await dispatch(ask(deleteDraftRequest(draft.periodId)));
      dispatch(recordRemoved({kind: 'periods', id: draft.periodId}));
    }
    dispatch(dropPhoneDrafts(draft));
  };
