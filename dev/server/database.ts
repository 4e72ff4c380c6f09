import pg from 'pg';

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/midfoot';

export const devDatabaseUrl = () => process.env.DATABASE_URL || LOCAL_DATABASE_URL;

/** The address of another database on the same server. */
export const siblingDatabase = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

export async function queryOnce<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  await client.connect();
  const { rows } = await client.query<Row>(text, values).finally(() => client.end());
  return rows;
}

const nameOf = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

const onServer = (url: string, text: string) => queryOnce(siblingDatabase(url, 'postgres'), text);

export const createDatabase = (url: string) =>
  onServer(url, `create database ${nameOf(url)} template template0 encoding 'UTF8'`);

export const dropDatabase = (url: string) =>
  onServer(url, `drop database if exists ${nameOf(url)} with (force)`);

const NO_SUCH_DATABASE = '3D000';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const connect = () => queryOnce(url, 'select');
  try {
    await connect();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    // Another process may be creating it at the same moment.
    await createDatabase(url).catch((cause: unknown) =>
      connect().catch(() => Promise.reject(cause)),
    );
  }
}
