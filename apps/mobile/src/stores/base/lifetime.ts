/** Whatever the stores start is handed to this, so that one call stops it all. */
export class Lifetime {
  private stops: (() => void)[] = [];

  own(...stops: (() => void)[]): void {
    this.stops.push(...stops);
  }

  end(): void {
    for (const stop of this.stops.splice(0).reverse()) stop();
  }
}
