import type {PeriodFields} from '@doctor-companion/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** One sitting at the period editor. It outlives a restart and an expired session. */
export interface Edit {
  /** Null until the server has a draft for it. */
  periodId: string | null;
  /** Names the draft's creation, so that any number of tries make one period. */
  clientId: string;
  /** What the creation was first sent with. A repeat must send the same. */
  createdWith: PeriodFields | null;
  /** What the editor opened with, or last saved. */
  baseline: PeriodFields;
  fields: PeriodFields;
  /** Why the period that this one copies was rejected. */
  rejectionReason: string | null;
}

const initialState: {current: Edit | null} = {current: null};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    editOpened(editor, {payload}: PayloadAction<Edit>) {
      editor.current = payload;
    },
    edited(editor, {payload}: PayloadAction<Partial<Edit>>) {
      editor.current &&= {...editor.current, ...payload};
    },
    editDiscarded({current}) {
      if (current) {
        current.fields = current.baseline;
      }
    },
  },
});

export const {editOpened, edited, editDiscarded} = editorSlice.actions;
