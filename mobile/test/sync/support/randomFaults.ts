import { REQUEST_TIMEOUT_MS } from '@/lib/api/createApiClient';
import { FAULTS } from './virtualNetwork';

export function injectFaults(random, { network, disk }) {
  const faultPercent = random.pickElement([5, 20, 50]);
  network.planRequest = () => ({
    fault: random.pickBoolean(faultPercent)
      ? random.pickElement([...FAULTS, 'dropResponse', 'dropResponse'])
      : undefined,
    requestDelayMs: random.pickInteger(1, 200),
    responseDelayMs: random.pickInteger(1, random.pickBoolean(10) ? REQUEST_TIMEOUT_MS : 200),
  });
  disk.shouldFailWrite = () => random.pickBoolean(3);
}

export function removeFaults({ network, disk }) {
  network.isOffline = false;
  network.planRequest = () => ({});
  disk.shouldFailWrite = () => false;
}
