import { typeScale } from '@sdt/design';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { mostGrowth } from './fonts';
import { Text, type TextProps } from './Text';

/** The width of a letter in a wide word of our serif, as a share of its size. */
const LETTER_WIDTH = 0.62;

/** Chinese, Japanese, Korean and Thai may break anywhere, so they have no long words. */
const BREAKS = /[\s\-\u0e00-\u0eff\u2e80-\ud7ff]/;

interface FittedTitleProps extends TextProps {
  variant: 'display' | 'title' | 'heading';
  children: string;
}

/** A name as a title. It shrinks, at most to the size of body text, rather than break a word. */
export function FittedTitle(props: FittedTitleProps) {
  const { variant, children } = props;
  const { size, lineHeight } = typeScale[variant];
  const growth = Math.min(useWindowDimensions().fontScale, mostGrowth(variant));
  const longest = Math.max(...children.split(BREAKS).map((word) => word.length));
  const [room, setRoom] = useState(Infinity);
  const fitting = room / (longest * LETTER_WIDTH * size * growth);
  const share = Math.min(1, Math.max(fitting, typeScale.body.size / size));
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}>
      <Text {...props} style={{ fontSize: size * share, lineHeight: lineHeight * share }} />
    </View>
  );
}
