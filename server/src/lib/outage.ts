// SQLite's codes, then PostgreSQL's (connection, resources, shutdown, disk, log-in, a missing or
// read-only database, a transaction left idle), then the network's.
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|CORRUPT|NOTADB)|08|53|57|58|28|3D000|55000|25006|25P03|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;

// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether the database is full or out of reach, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  const { code, message, syscall } = Object(error) as NodeJS.ErrnoException;
  return syscall === 'connect' || OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(message);
}
