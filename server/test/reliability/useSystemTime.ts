import { beforeEach } from 'vitest';
import { setTime } from '../testServer';

// The factories' tokens and invites must be valid for server processes, which read the system clock.
beforeEach(() => setTime(new Date().toISOString()));
