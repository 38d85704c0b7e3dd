// react-native-web readies every View and Text for touches, measuring and refs, which costs more
// than drawing them. One that has only a style and children is a bare element here.
import type { CSSProperties } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';

/** On the web StyleSheet is also a function, which turns styles into attributes. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties?];

const isEmpty = (props: object) => Object.keys(props).length === 0;

export function Box(props: ViewProps) {
  const { style, children, 'aria-hidden': hidden, ...rest } = props;
  if (!isEmpty(rest)) return <View {...props} />;
  const [className, inline] = resolve([resets.box$raw, style]);
  return (
    <div aria-hidden={hidden || undefined} className={className} style={inline}>
      {children}
    </div>
  );
}

export function BareText(props: TextProps) {
  // A browser scales text by itself.
  const { style, children, allowFontScaling: _, maxFontSizeMultiplier: __, ...rest } = props;
  if (!isEmpty(rest)) return <Text {...props} />;
  const [className, inline] = resolve([resets.text$raw, style]);
  return (
    <div dir="auto" className={className} style={inline}>
      {children}
    </div>
  );
}

// What View and Text begin with. `$raw` makes each a single class that any other style overrides.
const shared = { border: '0 solid', boxSizing: 'border-box', position: 'relative' } as const;
const resets = StyleSheet.create({
  box$raw: {
    ...shared,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    minHeight: 0,
    minWidth: 0,
    zIndex: 0,
  },
  text$raw: {
    ...shared,
    display: 'inline',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
});
