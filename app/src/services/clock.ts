/** The `Date` header counts whole seconds, and a reply takes time to arrive. */
const TOLERANCE_MS = 2000;

let offsetMs = 0;
const listeners = new Set<() => void>();

/** The server's time, as well as the app knows it. Rules never read the phone's. */
export function now(): number {
  return Date.now() + offsetMs;
}

export function clockOffsetMs(): number {
  return offsetMs;
}

export function setClockOffset(nextMs: number) {
  offsetMs = nextMs;
  listeners.forEach(listener => listener());
}

export function correctClock(dateHeader: string, roundTripMs: number) {
  const measuredMs = Date.parse(dateHeader) + 500 - Date.now();
  if (Math.abs(measuredMs - offsetMs) > TOLERANCE_MS + roundTripMs) {
    setClockOffset(measuredMs);
  }
}

export function onClockCorrected(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
