import {createContext, useContext} from 'react';

export const FormContext = createContext();

/** Returns what all steps share and an answer never changes: `{draftActions, showsPoints, stepWidth, ...}`. */
export function useForm() {
  return useContext(FormContext);
}
