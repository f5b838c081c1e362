import { pino, type Logger } from 'pino';

export function createLogger(level: string): Logger {
  // PostgreSQL errors quote the failing row in `detail` and `where`, which can contain pay.
  return pino({ level, redact: ['err.detail', 'err.where'] });
}
