import { createContext } from 'react';

/** True once the surrounding sheet has finished opening. */
export const SheetSettledContext = createContext(false);
