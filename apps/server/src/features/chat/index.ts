import type { Feature } from '../../feature';
import { authorizeChannel } from './authorize';
import { listMessages, sendMessage, updateChat } from './messages';

export const chat: Feature = { routes: [listMessages, sendMessage, updateChat, authorizeChannel] };
