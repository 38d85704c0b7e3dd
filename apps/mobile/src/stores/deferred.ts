import type * as Code from '../deferred';
import type { Latch } from './base/latch';

export type DeferredCode = typeof Code;

/** Opens after the first paint. The network, sign-in, the socket and the other screens wait for it. */
export type Deferred = Latch<DeferredCode>;
