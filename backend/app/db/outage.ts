const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;
const UNREACHABLE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08\w{3}|57P0[123]|53300)$/;
// The pg driver gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Names a storage fault that is outside the program and may pass; null for any other error. */
export function describeOutage(error: unknown): string | null {
  if (!(error instanceof Error)) return null;
  const code = 'code' in error ? String(error.code) : '';
  if (DISK_FULL.test(code)) return 'The disk is full';
  if (code.startsWith('SQLITE_BUSY')) return 'The database is busy';
  if (UNREACHABLE.test(code) || CONNECTION_LOST.test(error.message))
    return 'The database cannot be reached';
  return null;
}
