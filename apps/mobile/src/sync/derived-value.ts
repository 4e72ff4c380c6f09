import { shallow } from 'zustand/shallow';

/**
 * A getter, fit for `useAccountData`, of something worked out from records. However many screens
 * read it, it is worked out once for each change of its sources.
 */
export function derivedValue<Sources extends object, Value>(
  readSources: () => Sources,
  derive: (sources: Sources) => Value,
): () => Value {
  let last: { sources: Sources; value: Value } | undefined;
  return () => {
    const sources = readSources();
    if (!last || !shallow(last.sources, sources)) last = { sources, value: derive(sources) };
    return last.value;
  };
}
