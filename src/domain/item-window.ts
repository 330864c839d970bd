/** The loaded part of a long list. `firstIndex` is the list index of `items[0]`. */
export type ItemWindow<Value> = { firstIndex: number; items: readonly Value[] };

/** The value at list index `index`, or `undefined` when it is not loaded. */
export function getItemAt<Value>({ firstIndex, items }: ItemWindow<Value>, index: number): Value | undefined {
  return items[index - firstIndex];
}
