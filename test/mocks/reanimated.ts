function makeMutable<Value>(initialValue: Value) {
  const mutable = {
    value: initialValue,
    get: () => mutable.value,
    set(value: Value) {
      mutable.value = value;
    },
  };
  return mutable;
}

/** The published mock omits these. */
export const reanimatedAdditions = { makeMutable, useReducedMotion: () => false };
