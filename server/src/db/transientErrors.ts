// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57P (shutdown), then socket errors.
const TRANSIENT_CODE_PATTERN = /^(08|40|53|57P|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
// pg reports these without a code.
const TRANSIENT_MESSAGE_PATTERN = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** Tells whether the same request can succeed once the database is reachable again. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const hasTransientCode = 'code' in error && TRANSIENT_CODE_PATTERN.test(String(error.code));
  return hasTransientCode || TRANSIENT_MESSAGE_PATTERN.test(error.message);
}
