import { useState } from 'react';
import { shallowEqual } from 'react-redux';

/** The earlier list or object for as long as its members are the same, so that what is made of it is kept. */
export function useSameWhileEqual<Value extends object>(value: Value): Value {
  const [kept, setKept] = useState(value);
  if (shallowEqual(kept, value)) return kept;
  setKept(value);
  return value;
}
