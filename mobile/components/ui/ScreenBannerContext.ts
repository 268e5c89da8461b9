import { createContext, type ReactNode } from 'react';

/** Every Screen below the provider renders this element under its header. It is the offline banner's slot. */
export const ScreenBannerContext = createContext<ReactNode>(null);
