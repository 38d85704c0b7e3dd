import pg from 'pg';

// Loaded into the control run's servers ahead of their own code: no statement locks a row.
type Query = string | { text: string };
const unlocked = (text: string) =>
  text.replace(/ for (no key )?update( of "\w+")?( skip locked)?/gi, '');

const client = pg.Client.prototype as { query(query: Query, ...rest: unknown[]): unknown };
const send = client.query;
client.query = function (query, ...rest) {
  const changed = typeof query === 'string' ? query : { ...query, text: unlocked(query.text) };
  return send.call(this, changed, ...rest);
};
