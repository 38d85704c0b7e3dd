/** Something that happens, as opposed to state, which is observable. */
export class Signal<Value = void> {
  private listeners = new Set<(value: Value) => unknown>();

  on(listener: (value: Value) => unknown): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Resolves once every listener has finished. */
  async emit(value: Value): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(value)));
  }
}
