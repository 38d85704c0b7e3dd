import type PusherClient from 'pusher-js';
import * as nativeBuild from 'pusher-js';

// The React Native build has a named export, though its types claim a default.
export const { Pusher } = nativeBuild as unknown as { Pusher: typeof PusherClient };
