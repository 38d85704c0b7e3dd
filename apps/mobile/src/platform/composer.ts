import type { TextInputProps } from 'react-native';

/** A phone's field grows by itself, and its Return key makes a new line. */
export const composerProps: (send: () => void) => TextInputProps = () => ({});
