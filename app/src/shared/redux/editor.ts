import type {PeriodFields} from '@doctor-companion/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface EditorState {
  /** What the period editor holds and has not saved. */
  unsaved: {periodId: string | null; fields: PeriodFields} | null;
}

const initialState: EditorState = {unsaved: null};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    edited(editor, {payload}: PayloadAction<EditorState['unsaved']>) {
      editor.unsaved = payload;
    },
  },
});

export const {edited} = editorSlice.actions;
