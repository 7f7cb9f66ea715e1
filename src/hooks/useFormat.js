import { createContext, useContext } from 'react';

export const FormatContext = createContext(null);

/** @returns {ReturnType<typeof import('../localization/formatter').createFormatter>} */
export const useFormat = () => useContext(FormatContext).format;

/** Returns the current date in the organisation's time zone, and re-renders at its midnight. */
export const useToday = () => useContext(FormatContext).today;
