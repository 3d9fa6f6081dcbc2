import { useState } from 'react';

/** The state of a sheet about one item. `item` outlasts `isOpen`, for the closing animation. */
export function useItemSheet() {
  const [state, setState] = useState({ item: null, isOpen: false });
  return {
    ...state,
    open: (item) => setState({ item, isOpen: true }),
    close: () => setState((previousState) => ({ ...previousState, isOpen: false })),
  };
}
