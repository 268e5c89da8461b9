import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const READ_ONLY_TRANSACTION = '25006';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention; idle transaction timeout. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25P03)/;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];

/** pg reports these conditions as plain errors without a code. */
const CLIENT_ERROR_MESSAGE = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

export function isReadOnlyError(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === READ_ONLY_TRANSACTION;
}

export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(code) || isReadOnlyError(error);
  return NETWORK_ERROR_CODES.includes(code) || CLIENT_ERROR_MESSAGE.test(error.message);
}

export function isPrimaryKeyViolation(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && /_pkey$/.test(error.constraint ?? '');
}
