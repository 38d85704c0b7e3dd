/** Where the bytes of photos are kept. Writing and removing are idempotent. */
export interface PhotoStore {
  read(key: string): Promise<Buffer | undefined>;
  write(key: string, bytes: Buffer): Promise<void>;
  remove(key: string): Promise<void>;
}
