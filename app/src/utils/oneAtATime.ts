/**
 * Lets a job be asked for at any time, yet never run twice at once. Calls made
 * during a run share one further run, so each is answered by a run that began
 * after it.
 */
export function oneAtATime<Result>(
  job: () => Promise<Result>,
): () => Promise<Result> {
  let running: Promise<Result> | undefined;
  let following: Promise<Result> | undefined;

  function run(): Promise<Result> {
    following = undefined;
    running = Promise.resolve()
      .then(job)
      .finally(() => (running = undefined));
    return running;
  }

  return () =>
    following ?? (running ? (following = running.then(run, run)) : run());
}
