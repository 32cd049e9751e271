export const ROUTE_TABLES_SQL = `
  CREATE TABLE routes (
    user_id TEXT NOT NULL,
    run_id TEXT NOT NULL,
    encoded_route TEXT NOT NULL,
    PRIMARY KEY (user_id, run_id)
  )`;
