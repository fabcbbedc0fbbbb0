import pg from "pg";

export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres://postgres@127.0.0.1:5432/virada";

/** The URL of the database `name` on the server of DATABASE_URL. */
export const buildDatabaseUrl = (name) => {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
};

/** Runs a statement in the `postgres` database, which exists on every server. */
export const runMaintenanceQuery = async (statement) => {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl("postgres"),
    connectionTimeoutMillis: 5_000,
  });
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};
