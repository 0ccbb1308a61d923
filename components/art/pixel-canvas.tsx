import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Layer } from './layers';

interface PixelCanvasProps {
  layers: readonly Layer[];
  width: number;
  height: number;
  /** The x coordinate of the layers that appears at the left edge. */
  originX?: number;
  /** Multiplies the rendered size. */
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders layers as decoration: hidden from screen readers and transparent to touches. */
export function PixelCanvas({
  layers,
  width,
  height,
  originX = 0,
  scale = 1,
  style,
}: PixelCanvasProps) {
  return (
    <View aria-hidden style={[{ pointerEvents: 'none' }, style]}>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${originX} 0 ${width} ${height}`}
      >
        {layers.map(({ color, path }, index) => (
          <Path key={index} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
