import {EventEmitter} from 'node:events';
import type {Database} from './db/database';

/** The only source of "now" for every rule. */
export interface Clock {
  now(): number;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** What the server needs from outside. Tests and the stand-in bring their own. */
export interface Services {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  /** Emits a provider's id, as the event's name, when their data or sessions move. */
  feed: EventEmitter;
  operatorKey: string;
}

/** A doctor may have any number of phones listening. */
export function createFeed(): EventEmitter {
  return new EventEmitter().setMaxListeners(0);
}
