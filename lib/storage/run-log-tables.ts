/** The primary key of `run_log_entries` discards a fix that the system delivers twice. */
export const RUN_LOG_TABLES_SQL = `
  CREATE TABLE run_logs (
    run_id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    setup_json TEXT NOT NULL
  );
  CREATE TABLE run_log_entries (
    run_id TEXT NOT NULL,
    timestamp_ms INTEGER NOT NULL,
    kind TEXT NOT NULL,
    entry_json TEXT NOT NULL,
    PRIMARY KEY (run_id, timestamp_ms, kind)
  ) WITHOUT ROWID`;
