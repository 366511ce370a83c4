import {v7} from 'uuid';

/** Ids rise with time, which breaks ties in lists and keeps indexes compact. */
export function newId(): string {
  return v7();
}
