import { beforeEach } from 'vitest';
import { resetVirtualClock } from './virtualClock';

beforeEach(resetVirtualClock);
