import {createContext, useContext} from 'react';

export const FormContext = createContext();

/** Returns what all steps share and an answer never changes: `{showsPoints, stepWidth, isNarrow, ...}`. */
export function useForm() {
  return useContext(FormContext);
}
