import { beforeAll, beforeEach } from 'vitest';
import { INITIAL_TIME, setTime } from './serverClock';

beforeAll(() => setTime(INITIAL_TIME));
beforeEach(() => setTime(INITIAL_TIME));
