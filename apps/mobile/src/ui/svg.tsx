import type { ElementType } from 'react';
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from 'react-native-svg';

export { SvgXml } from 'react-native-svg';

const components = {
  svg: Svg,
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

/** What draws one of SVG's tags. */
export const svgElement = (tag: string) =>
  components[tag as keyof typeof components] as ElementType;
