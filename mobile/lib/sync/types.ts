import type { Locale } from '@chanjang/core';

import type { ServerClock } from '@/lib/clock/serverClock';
import type { Services } from '@/lib/services/types';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

export type MutationResult =
  { status: 'applied'; response: unknown } | { status: 'pending' } | { status: 'rejected'; error: Error };

/** All that the data layer uses of a device, so that several data layers can run in one process. */
export type Device = Pick<Services, 'apiUrl' | 'fetch' | 'secureStorage'> & {
  storage: KeyValueStorage;
  clock: ServerClock;
  generateId: () => string;
  getLocale: () => Locale;
};
