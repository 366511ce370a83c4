import {useCallback, useRef, useState} from 'react';
import {failureText} from '../../utils/errors';

/** A button's request: runs one at a time, and keeps why the last one failed. */
export function useTask() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const running = useRef(false);

  const run = useCallback(async (task: () => Promise<unknown>) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await task();
    } catch (error) {
      setFailure(failureText(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);

  return {busy, failure, run};
}
