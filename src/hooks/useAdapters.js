import {createContext, useContext} from 'react';

export const AdaptersContext = createContext(null);

/** Returns the device adapters that the entry point passed to `App`. */
export const useAdapters = () => useContext(AdaptersContext);
