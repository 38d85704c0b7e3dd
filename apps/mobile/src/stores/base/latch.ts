import { actionBound, makeObservable, observable, when } from 'mobx';

/** Starts shut, opens once, and stays open. */
export class Latch {
  isOpen = false;

  constructor() {
    makeObservable(this, { isOpen: observable, open: actionBound });
  }

  open(): void {
    this.isOpen = true;
  }

  opened(): Promise<void> {
    return when(() => this.isOpen);
  }
}
