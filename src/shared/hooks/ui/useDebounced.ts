import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** Follows a value once it stops changing, so that a search is not sent for every letter. */
export function useDebounced<Value>(value: Value, pauseMs = TYPING_PAUSE_MS): Value {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);

  return settled;
}
