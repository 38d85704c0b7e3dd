import type { City, Place, Point } from '@sdt/core';
import { makeAutoObservable, observableStruct, reaction, runInAction } from 'mobx';
import { findPosition } from '../platform/position';
import type { Services } from './services';

type Status = 'unasked' | 'found' | 'denied' | 'unavailable';

interface Saved {
  status: Status;
  position: Point | null;
}

/** Where the member is, and where they are looking. */
export class LocationStore {
  status: Status = 'unasked';
  locating = false;
  /** Rounded to about 100 metres. */
  position: Point | null = null;
  /** A city chosen by search. */
  browsed: City | null = null;

  constructor(private services: Services) {
    const { cache, connectivity, lifetime, session } = services;
    Object.assign(this, cache.read<Saved>('location'));
    makeAutoObservable(
      this,
      { position: observableStruct, browsed: observableStruct },
      { autoBind: true },
    );
    cache.keep('location', (): Saved => ({ status: this.status, position: this.position }));

    // The permission prompt itself sends the app to the background and back.
    const update = () =>
      session.phase === 'member' && !this.locating && this.locate(this.status === 'unasked');
    lifetime.own(
      reaction(() => session.phase, update, { fireImmediately: true }),
      connectivity.resumed.on(update),
    );
  }

  /** The city on show. Null before one is known, and far from any. */
  get city(): City | null {
    return this.browsed ?? this.services.session.me?.currentCity ?? null;
  }

  /** Where to look for tables and venues, ready for a query. */
  get place(): Place | null {
    if (this.position && !this.browsed) return this.position;
    return this.city && { cityId: this.city.id };
  }

  /** Without a position, the city chosen is also taken as the one that the member is in. */
  browse(city: City): void {
    const isHere = this.position && city.id === this.services.session.me?.currentCityId;
    this.browsed = isHere ? null : city;
    if (!this.position) void this.tellServer({ cityId: city.id });
  }

  /** Returns to the member's own position, asking for permission if need be. */
  async goToMyPosition(): Promise<boolean> {
    await this.locate(true);
    if (this.position) runInAction(() => (this.browsed = null));
    return this.position !== null;
  }

  private async locate(ask: boolean): Promise<void> {
    this.locating = true;
    const fix = await findPosition({ ask });
    const position = typeof fix === 'string' ? null : fix;
    // The city is learnt first, so that Home changes place once and not twice.
    if (position) await this.tellServer(position);
    runInAction(() => {
      this.status = typeof fix === 'string' ? fix : 'found';
      this.position = position;
      this.locating = false;
    });
  }

  private async tellServer(place: Place): Promise<void> {
    const { api, session } = this.services;
    const result = await api.setLocation({ body: place });
    if (result.isErr() || !session.me) return;
    const { city } = result.value;
    session.setMe({ ...session.me, currentCity: city, currentCityId: city?.id ?? null });
  }
}
