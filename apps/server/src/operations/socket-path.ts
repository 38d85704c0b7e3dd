import { createHash } from 'node:crypto';
import { lstatSync, realpathSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** The limit is 104 bytes on macOS and 108 on Linux, and a longer path is cut short silently. */
const MAX_SOCKET_PATH_BYTES = 100;

/** Only its creator and administrators may write to a named pipe, so it needs no folder. */
export const usesPipe = process.platform === 'win32';

export function socketPath(dataDir: string): string {
  const folder = realpathSync(dataDir);
  const name = `sdt-${createHash('sha256').update(folder).digest('hex').slice(0, 24)}`;
  if (usesPipe) return `\\\\.\\pipe\\${name}`;
  const inside = join(folder, 'control', 'socket');
  return Buffer.byteLength(inside) <= MAX_SOCKET_PATH_BYTES ? inside : `/tmp/${name}/socket`;
}

/** Whether the socket's folder is closed to all but this user or the owner of the data. */
export function isPrivate(dataDir: string): boolean {
  if (usesPipe) return true;
  const folder = lstatSync(dirname(socketPath(dataDir)), { throwIfNoEntry: false });
  const owners = [process.getuid?.(), statSync(join(dataDir, 'lock')).uid];
  return !!folder?.isDirectory() && owners.includes(folder.uid) && (folder.mode & 0o077) === 0;
}
