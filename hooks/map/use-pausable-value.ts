import { useState } from 'react';

/** Follows `value`, but ignores the changes that come while `isPaused`, also after the pause. */
export function usePausableValue<Value>(value: Value, isPaused: boolean): Value {
  const [state, setState] = useState({ latest: value, accepted: value });
  if (value !== state.latest) {
    setState({ latest: value, accepted: isPaused ? state.accepted : value });
  }
  return state.accepted;
}
