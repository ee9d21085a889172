import { mean } from 'simple-statistics';

/** The mean of the values that are known. */
export function averageOf(values: (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? mean(known) : null;
}

export function recordOf<Key extends PropertyKey, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}

/** How often each of the keys is among those found. */
export function tally<Key extends PropertyKey>(
  keys: readonly Key[],
  found: Key[]
): Record<Key, number> {
  return recordOf(keys, (key) => found.filter((one) => one === key).length);
}

/** Things with the same key, together. The largest group comes first. */
export function commonestFirst<Thing>(
  things: Thing[],
  keyOf: (thing: Thing) => string
): [Thing, ...Thing[]][] {
  const groups = new Map<string, [Thing, ...Thing[]]>();
  for (const thing of things) {
    const group = groups.get(keyOf(thing));
    if (group) group.push(thing);
    else groups.set(keyOf(thing), [thing]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}
