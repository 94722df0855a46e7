import { useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { BOTTOM_COLORS, MAP_COLORS } from '../../../constants/theme';
import { BOTTOM_SYMBOL_OUTLINES } from '../../../domain/map/bottomSymbols';
import type { ReadingMarker } from '../../../domain/map/markers';
import type { BottomType } from '../../../domain/readings/reading';
import { parseColor } from '../depthColors';
import { createUniforms } from './createUniforms';

/** Every outline is padded to one length, so that all bottom types share one shader program. */
const VERTEX_COUNT = Math.max(...Object.values(BOTTOM_SYMBOL_OUTLINES).map(({ length }) => length));
/** SPRITE_RADIUS is half of the sprite's side, in symbol radii. */
const DEFINES = { VERTEX_COUNT, SPRITE_RADIUS: 1.7 };

const VERTEX_SHADER = /* glsl */ `
  uniform float radius;

  void main() {
    gl_PointSize = 2.0 * SPRITE_RADIUS * radius;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec2 outline[VERTEX_COUNT];
  uniform vec3 fillColor;
  uniform vec3 strokeColor;
  uniform float radius;

  const float HALF_STROKE_WIDTH = 0.11;

  // The distance to the outline, negative inside it by the even-odd rule.
  float getSignedDistance(vec2 point) {
    float edgeDistance = 2.0 * SPRITE_RADIUS;
    bool isInside = false;
    vec2 start = outline[VERTEX_COUNT - 1];
    for (int index = 0; index < VERTEX_COUNT; index++) {
      vec2 edge = outline[index] - start;
      vec2 offset = point - start;
      float along = clamp(dot(offset, edge) / max(dot(edge, edge), 1e-6), 0.0, 1.0);
      edgeDistance = min(edgeDistance, length(offset - edge * along));
      bool isCrossing = (start.y > point.y) != (outline[index].y > point.y);
      if (isCrossing && offset.x < edge.x * offset.y / edge.y) isInside = !isInside;
      start = outline[index];
    }
    return isInside ? -edgeDistance : edgeDistance;
  }

  void main() {
    float signedDistance = getSignedDistance((gl_PointCoord - 0.5) * 2.0 * SPRITE_RADIUS);
    float stroke = clamp(0.5 + (signedDistance + HALF_STROKE_WIDTH) * radius, 0.0, 1.0);
    float opacity = clamp(0.5 - (signedDistance - HALF_STROKE_WIDTH) * radius, 0.0, 1.0);
    gl_FragColor = vec4(mix(strokeColor, fillColor, (1.0 - stroke) / max(opacity, 1e-3)), opacity);
  }
`;

interface MarkerPointsProps {
  bottom: BottomType;
  markers: readonly ReadingMarker[];
  /** In dp. */
  radius: number;
  exaggeration: number;
}

/** The markers of one bottom type, as point sprites drawn over the bed in one call. */
export function MarkerPoints({ bottom, markers, radius, exaggeration }: MarkerPointsProps) {
  const positions = useMemo(
    () =>
      new Float32Array(
        markers.flatMap(({ reading, point }) =>
          reading.bottom === bottom ? [point.xM, point.yM, -reading.depthM] : [],
        ),
      ),
    [markers, bottom],
  );
  if (positions.length === 0) return null;

  const outline = BOTTOM_SYMBOL_OUTLINES[bottom];
  const uniforms = createUniforms({
    radius: radius * PixelRatio.get(),
    outline: Array.from(
      { length: VERTEX_COUNT },
      (_, index) => outline[index] ?? outline[0],
    ).flat(),
    fillColor: parseColor(BOTTOM_COLORS[bottom]),
    strokeColor: parseColor(MAP_COLORS.dark),
  });
  return (
    <points scale={[1, 1, exaggeration]} renderOrder={1} frustumCulled={false}>
      <bufferGeometry>
        <bufferAttribute attach="attributes-position" args={[positions, 3]} />
      </bufferGeometry>
      <shaderMaterial
        transparent
        depthTest={false}
        defines={DEFINES}
        uniforms={uniforms}
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
      />
    </points>
  );
}
