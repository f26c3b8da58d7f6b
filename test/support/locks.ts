/** A row for each statement that waits for a lock of this transaction. */
export const waitingFor = (tx) =>
  tx.query(
    "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))",
  );
