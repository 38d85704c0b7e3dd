import type { TextInputProps, TextStyle } from 'react-native';

/** The field grows with its text. With a real keyboard, Enter sends and Shift+Enter breaks the line. */
export const composerProps = (send: () => void): TextInputProps => ({
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as TextStyle,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    send();
  },
});
