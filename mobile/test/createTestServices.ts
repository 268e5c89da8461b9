import { createNativeServices } from '@/native/createNativeServices';
import type { Services } from '@/lib/services/types';

import { createMemorySecureStorage } from './createMemorySecureStorage';

/** Returns the phone's services, with mocks for those that need a device. Confirmation dialogs are accepted. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    ...createNativeServices('http://api.invalid'),
    secureStorage: createMemorySecureStorage(),
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    pickPhoto: jest.fn().mockResolvedValue(null),
    pickFile: jest.fn().mockResolvedValue(null),
    deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
    showConfirmation: jest.fn().mockResolvedValue(true),
    ...overrides,
  };
}
