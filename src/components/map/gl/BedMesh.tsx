import { PixelRatio } from 'react-native';

import { DEPTH_RAMP, MAP_COLORS, OPACITIES } from '../../../constants/theme';
import type { ReliefMesh } from '../../../domain/relief/computeReliefMesh';
import { CONTOUR_BIAS_M } from '../../../domain/relief/depthScale';
import { parseColor } from '../depthColors';
import { BED_FRAGMENT_SHADER, BED_VERTEX_SHADER } from './bedShaders';
import { createUniforms } from './createUniforms';

/** three's DoubleSide; importing it would bundle a second copy of three. */
const DOUBLE_SIDE = 2;
const DEFINES = { RAMP_LENGTH: DEPTH_RAMP.length };

interface BedMeshProps {
  mesh: ReliefMesh;
  exaggeration: number;
  showContours: boolean;
  backgroundColor: string;
}

export function BedMesh({ mesh, exaggeration, showContours, backgroundColor }: BedMeshProps) {
  const { levelsM } = mesh.relief;
  const uniforms = createUniforms({
    exaggeration,
    ramp: DEPTH_RAMP.flatMap(parseColor),
    backgroundColor: parseColor(backgroundColor),
    contourColor: parseColor(MAP_COLORS.dark),
    depthRange: [levelsM[0], levelsM[levelsM.length - 1]],
    contourInterval: levelsM[1] - levelsM[0],
    contourBias: CONTOUR_BIAS_M,
    contourOpacity: showContours ? OPACITIES.contour : 0,
    unsurveyedOpacity: OPACITIES.unsurveyed,
    pixelRatio: PixelRatio.get(),
  });
  return (
    // The vertex shader scales the depth, so the geometry's bounding sphere does not apply.
    <mesh frustumCulled={false}>
      <bufferGeometry>
        <bufferAttribute attach="index" args={[mesh.indices, 1]} />
        <bufferAttribute attach="attributes-position" args={[mesh.positions, 3]} />
        <bufferAttribute attach="attributes-slope" args={[mesh.slopes, 2]} />
        <bufferAttribute attach="attributes-edgeDistance" args={[mesh.edgeDistances, 2]} />
      </bufferGeometry>
      <shaderMaterial
        side={DOUBLE_SIDE}
        defines={DEFINES}
        uniforms={uniforms}
        vertexShader={BED_VERTEX_SHADER}
        fragmentShader={BED_FRAGMENT_SHADER}
      />
    </mesh>
  );
}
