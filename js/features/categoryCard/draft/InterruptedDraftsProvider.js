import {createContext, useContext, useState} from 'react';

const InterruptedDraftsContext = createContext();

export function InterruptedDraftsProvider({children}) {
  const [draftsBySystemId] = useState(() => new Map());
  return <InterruptedDraftsContext value={draftsBySystemId}>{children}</InterruptedDraftsContext>;
}

/** Returns a Map, by system id, of the drafts whose card was closed from the Paywall after an expiry. */
export function useInterruptedDrafts() {
  return useContext(InterruptedDraftsContext);
}
