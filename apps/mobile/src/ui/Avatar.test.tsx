import { render, screen } from '@testing-library/react-native';
import { Avatar } from './Avatar';
import { Image } from './Image';

// The test phone has two pixels to a point.
test.each([
  [24, 96],
  [48, 96],
  [96, 192],
  [120, 640],
])('an avatar of %i points asks for the %i-pixel copy', (size, pixels) => {
  render(<Avatar name="Sample" photoUrl="https://example.com/photos/a" size={size} />);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
    `https://example.com/photos/a?size=${pixels}`,
  );
});
