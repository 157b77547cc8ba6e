import type { Instant } from '@splitstep/shared/utils/instant';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { serverNow, useServerClock } from '../stores/serverClock';

const STEP_MS = { second: 1000, minute: 60_000 };

/** The server's time, renewed as each second or minute begins. */
export function useNow(granularity: keyof typeof STEP_MS = 'minute'): Instant {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const step = STEP_MS[granularity];
    const untilNextStep = () => step - (Date.parse(serverNow()) % step);
    let timer = setTimeout(tick, untilNextStep());

    function tick() {
      clearTimeout(timer);
      timer = setTimeout(tick, untilNextStep());
      setNow(serverNow());
    }

    const stopOnReturn = focusManager.subscribe(tick);
    const stopOnJump = useServerClock.subscribe((clock, previous) => {
      if (clock.offsetMs !== previous.offsetMs) tick();
    });
    return () => {
      clearTimeout(timer);
      stopOnReturn();
      stopOnJump();
    };
  }, [granularity]);

  return now;
}
