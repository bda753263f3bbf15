import { useEffect, useReducer } from "react";

import { SECOND } from "~/rules/time";
import { useDevice } from "~/stores";

// The phone's time, redrawn each second.
export default function useNow() {
  const { clock } = useDevice();
  const [, redraw] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(redraw, SECOND);
    return () => clearInterval(timer);
  }, []);

  return clock.now();
}
