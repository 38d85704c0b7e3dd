import { startServer } from '../server';

export async function serve(): Promise<void> {
  const server = await startServer({ env: process.env });
  console.log(`Social Dining Table is running at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}
