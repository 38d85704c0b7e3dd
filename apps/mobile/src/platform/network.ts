import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo keeps asking a Google address whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Says now, and at each change, whether the device has any connection. */
export const watchNetwork = (listener: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
