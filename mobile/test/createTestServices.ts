import { createNativeServices } from '@/lib/services/createNativeServices';
import type { SecureStorage, Services } from '@/lib/services/types';

function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Returns the phone's services, with mocks for those that need a device. Confirmation dialogs are accepted. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    ...createNativeServices('http://api.invalid'),
    secureStorage: createMemorySecureStorage(),
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue(null),
    showConfirmation: jest.fn().mockResolvedValue(true),
    ...overrides,
  };
}
