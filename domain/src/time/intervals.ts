/** Epoch milliseconds. The end is excluded, so intervals that touch do not meet. */
export interface Interval {
  start: number;
  end: number;
}

export function intervalOf(times: {startAt: string; endAt: string}): Interval {
  return {start: Date.parse(times.startAt), end: Date.parse(times.endAt)};
}

export function intersects(a: Interval, b: Interval): boolean {
  return a.start < b.end && b.start < a.end;
}

/** The slots that meet nothing busy. `slots` must be in order of start. */
export function withoutBusy<Slot extends Interval>(
  slots: readonly Slot[],
  busy: readonly Interval[],
): Slot[] {
  const inOrder = [...busy].sort((a, b) => a.start - b.start);
  let next = 0;
  return slots.filter(slot => {
    let taken = inOrder[next];
    while (taken && taken.end <= slot.start) {
      taken = inOrder[++next];
    }
    return !taken || taken.start >= slot.end;
  });
}
