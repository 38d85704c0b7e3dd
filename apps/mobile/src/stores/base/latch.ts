import { actionBound, makeObservable, observableRef, when } from 'mobx';

/** Starts shut, opens once with a value, and stays open. */
export class Latch<Value = unknown> {
  value: Value | null = null;

  constructor() {
    makeObservable(this, { value: observableRef, open: actionBound });
  }

  get isOpen(): boolean {
    return this.value !== null;
  }

  open(value: Value): void {
    this.value ??= value;
  }

  async opened(): Promise<Value> {
    await when(() => this.isOpen);
    return this.value as Value;
  }
}
