import {MINUTE_MS} from '@doctor-companion/domain';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {now, onClockCorrected} from '../../services/clock';

/** The server's time, renewed as each minute (or other step) begins. */
export function useNow(stepMs = MINUTE_MS): number {
  const [instant, setInstant] = useState(now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = () =>
      (timer = setTimeout(tick, stepMs - (now() % stepMs)));
    function tick() {
      clearTimeout(timer);
      setInstant(now());
      schedule();
    }
    schedule();
    const unwatchClock = onClockCorrected(tick);
    // Timers stand still in the background.
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      unwatchClock();
      foreground?.remove();
    };
  }, [stepMs]);

  return instant;
}
