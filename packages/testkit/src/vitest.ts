import { afterAll } from 'vitest';
import { bootServer, type TestServer } from './server';

/** One server for a whole test file: `const server = await serverForFile()`. */
export async function serverForFile(
  ...options: Parameters<typeof bootServer>
): Promise<TestServer> {
  const server = await bootServer(...options);
  afterAll(() => server.close());
  return server;
}
