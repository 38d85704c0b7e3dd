import { LegendList } from '@legendapp/list/react-native';
import type { LegendList as BrowserList } from '@legendapp/list/react';

/** On the web this entry is the browser's build, which its types do not say. */
export const VirtualList = LegendList as unknown as typeof BrowserList;
