import { useEffect, useState } from 'react';

/** The value of `promise`. The previous value stays until a new promise resolves. */
export function useResolvedValue<Value>(promise: Promise<Value> | undefined): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    let isCurrent = true;
    void promise?.then((resolved) => isCurrent && setValue(resolved));
    return () => {
      isCurrent = false;
    };
  }, [promise]);
  return value;
}
