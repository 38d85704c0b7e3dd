/** A version 4 UUID. `crypto.randomUUID` is missing over plain HTTP, as on a local network. */
export function newId(): string {
  const nibbles = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (kind, index: number) => {
    const nibble = (nibbles[index] ?? 0) & 15;
    return (kind === 'y' ? 8 | (nibble & 3) : nibble).toString(16);
  });
}
