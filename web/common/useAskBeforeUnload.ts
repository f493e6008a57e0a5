import { useBeforeUnload } from 'react-router';

/** Has the browser ask before a reload or a closed tab loses what was typed. */
export function useAskBeforeUnload(hasUnsavedText: boolean): void {
  useBeforeUnload(event => {
    if (hasUnsavedText) {
      event.preventDefault();
    }
  });
}
