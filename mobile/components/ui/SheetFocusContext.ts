import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** An Input in a Sheet calls it with itself on focus, and with null on blur. The value is null outside a Sheet. */
export const SheetFocusContext = createContext<((input: HostInstance | null) => void) | null>(null);
