import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that reads the latest committed `value`, for event handlers that outlive a render. */
export function useLatest<Value>(value: Value): () => Value {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return useCallback(() => valueRef.current, []);
}
