import type {Facility} from '@doctor-companion/domain';
import {printable} from '../output';
import {wallClock} from './bookingColumns';

/** Returns a function that shows an instant in a facility's own zone. */
export function facilityClock(facilities: Facility[]) {
  const zones = new Map(facilities.map(({id, timezone}) => [id, timezone]));
  return (at: string, facilityId: string) =>
    wallClock(at, zones.get(facilityId) ?? 'UTC');
}

/** Every line is marked, so that none can pass for another writer's heading. */
export function quoted(heading: string, text: string): string {
  const lines = text.split(/\r?\n/).map(line => `> ${printable(line)}`);
  return [heading, ...lines].map(line => line.trimEnd()).join('\n');
}
