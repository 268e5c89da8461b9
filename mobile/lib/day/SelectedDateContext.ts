import { createContext } from 'react';

/** The date that the user chose for the tabs. Null follows today. */
export const SelectedDateContext = createContext<[string | null, (date: string | null) => void] | null>(null);
