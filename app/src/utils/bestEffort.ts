/** For a step that the app can do without. A failure resolves to undefined. */
export function bestEffort<Result>(
  step: Promise<Result>,
): Promise<Result | undefined> {
  return step.catch(() => undefined);
}
