import {Ellipse, Path, Rect} from 'react-native-svg';
import {createDashesPath, VIEW_BOX_HEIGHT, VIEW_BOX_WIDTH} from './geometry';

const BLUR_LAYER_OFFSETS = [1, 0.75, 0.55, 0.38, 0.22, 0.07, -0.07, -0.22, -0.38, -0.53, -0.68, -0.84, -1];
// Round caps turn a very short segment into a dot, so that any number of dots costs one element.
const DOT_SEGMENT_LENGTH = 0.01;

export function Background({fill}) {
  return <Rect width={VIEW_BOX_WIDTH} height={VIEW_BOX_HEIGHT} fill={fill} />;
}

export function Stroke({color, width, ...pathProps}) {
  return (
    <Path fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" {...pathProps} />
  );
}

export function Dots({points, diameter, color}) {
  return <Stroke d={createDashesPath(points, DOT_SEGMENT_LENGTH)} color={color} width={diameter} />;
}

/** The edge fades over `blurRadius` on each side of `ellipse`. Layers replace an SVG filter, which is slow on phones. */
export function BlurredEllipse({ellipse, fill, blurRadius, layerOpacity}) {
  return BLUR_LAYER_OFFSETS.map(offset => (
    <Ellipse
      key={offset}
      cx={ellipse.cx}
      cy={ellipse.cy}
      rx={ellipse.rx + offset * blurRadius}
      ry={ellipse.ry + offset * blurRadius}
      fill={fill}
      fillOpacity={layerOpacity}
    />
  ));
}
