export const sync = {
  offline: 'Offline – showing saved data',
  offlineWithPending_one: 'Offline – {{count}} change pending',
  offlineWithPending_other: 'Offline – {{count}} changes pending',
  rejected: 'A change could not be synced',
  error: {
    network: 'Cannot reach the server. Check your connection and try again.',
    storage: 'Could not save on this phone. Free up some space and try again.',
    unknown: 'Something went wrong. Please try again.',
  },
};
