// A browser draws SVG itself, so react-native-svg would only slow the launch.
import type { ElementType } from 'react';
import { StyleSheet, type ImageStyle, type StyleProp } from 'react-native';

export const svgElement = (tag: string) => tag as ElementType;

interface SvgXmlProps {
  xml: string;
  width: number | string;
  height: number | string;
  style?: StyleProp<ImageStyle>;
}

export function SvgXml({ xml, width, height, style }: SvgXmlProps) {
  const layout = { ...(StyleSheet.flatten(style) as object), width, height };
  return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(xml)}`} style={layout} />;
}
