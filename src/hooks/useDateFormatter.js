import {createContext, useContext} from 'react';

export const DateFormatterContext = createContext(null);

/**
 * Returns `today`, the company's `timezone` and the display formats.
 * @returns {ReturnType<import('@utils/dateFormatter').createDateFormatter>}
 */
export const useDateFormatter = () => useContext(DateFormatterContext);
