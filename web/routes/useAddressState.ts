import { useSearchParams } from 'react-router';

type Values = Partial<Record<string, string>>;

/** A page's state, kept in its address so that it survives a reload. An empty value is left out. */
export function useAddressState(): [Values, (changes: Values) => void] {
  const [params, setParams] = useSearchParams();

  function change(changes: Values) {
    const next = new URLSearchParams(params);
    for (const [name, value] of Object.entries(changes)) {
      if (value) {
        next.set(name, value);
      } else {
        next.delete(name);
      }
    }
    setParams(next, { replace: true });
  }

  return [Object.fromEntries(params), change];
}
