import { create } from 'zustand';

// The step that a sign-in waits at. It is held in memory rather than in route parameters, so that
// a link cannot put the user in the middle of someone else's sign-in.
export const useFlowStore = create(() => ({ result: null, previousResult: null }));

export function setFlowResult(result, previousResult = null) {
  useFlowStore.setState({ result, previousResult });
}
