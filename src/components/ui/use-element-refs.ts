import { createRef, useState, type RefObject } from "react";

/** Returns a function that gives one stable ref per key, for the elements of a list. */
export function useElementRefs<Key, Element>(): (key: Key) => RefObject<Element | null> {
  const [getRef] = useState(() => {
    const refs = new Map<Key, RefObject<Element | null>>();
    return (key: Key) => {
      const ref = refs.get(key) ?? createRef<Element>();
      refs.set(key, ref);
      return ref;
    };
  });
  return getRef;
}
