import { useCallback } from 'react';
import { useSearchParams } from 'react-router';

type Values = Partial<Record<string, string>>;

/** An empty value, or null, takes its name out of the address. */
type Changes = Record<string, string | null | undefined>;

type Change = (changes: Changes, options?: { replace: boolean }) => void;

/** A page's state, kept in its address so that it survives a reload. */
export function useAddressState({ addsToHistory = false } = {}): [
  Values,
  Change,
] {
  const [parameters, setParameters] = useSearchParams();

  const change = useCallback<Change>(
    (changes, options = { replace: !addsToHistory }) => {
      const next = new URLSearchParams(parameters);
      for (const [name, value] of Object.entries(changes)) {
        if (value) {
          next.set(name, value);
        } else {
          next.delete(name);
        }
      }
      setParameters(next, options);
    },
    [parameters, setParameters, addsToHistory],
  );

  return [Object.fromEntries(parameters), change];
}
