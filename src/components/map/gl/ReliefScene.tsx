import { OPACITIES } from '../../../constants/theme';
import { RADIANS_PER_DEGREE } from '../../../domain/geometry/position';
import { getRingSector } from '../../../domain/map/sector';
import { BOTTOM_TYPES } from '../../../domain/readings/reading';
import type { ReliefMesh } from '../../../domain/relief/computeReliefMesh';
import { useSetting } from '../../../hooks/useSetting';
import { useTheme } from '../../../hooks/useTheme';
import type { MapGeometry } from '../useMapGeometry';
import { BedMesh } from './BedMesh';
import { MarkerPoints } from './MarkerPoints';

const RING_SEGMENT_COUNT = 48;
/** As a fraction of the map's radius: about 1 dp in the initial view. */
const RING_WIDTH_FRACTION = 0.005;

interface ReliefSceneProps {
  geometry: MapGeometry;
  mesh: ReliefMesh | null;
  exaggeration: number;
  /** In dp; null hides the markers. */
  markerRadius: number | null;
}

/** The bed, its markers, and the distance rings on the water surface. */
export function ReliefScene({
  geometry: { sector, rings, markers },
  mesh,
  exaggeration,
  markerRadius,
}: ReliefSceneProps) {
  const { colors } = useTheme();
  const showContours = useSetting('showContours');
  const halfWidthM = (sector.radiusM * RING_WIDTH_FRACTION) / 2;
  return (
    <>
      {mesh && (
        <BedMesh
          mesh={mesh}
          exaggeration={exaggeration}
          showContours={showContours}
          backgroundColor={colors.background}
        />
      )}
      {rings.map(({ radiusM }) => {
        const { minAngleDeg, maxAngleDeg } = getRingSector(sector, radiusM);
        const startRad = (90 - maxAngleDeg) * RADIANS_PER_DEGREE;
        const lengthRad = (maxAngleDeg - minAngleDeg) * RADIANS_PER_DEGREE;
        return (
          <mesh key={radiusM}>
            <ringGeometry
              args={[
                radiusM - halfWidthM,
                radiusM + halfWidthM,
                RING_SEGMENT_COUNT,
                1,
                startRad,
                lengthRad,
              ]}
            />
            <meshBasicMaterial transparent color={colors.text} opacity={OPACITIES.ring} />
          </mesh>
        );
      })}
      {markerRadius !== null &&
        BOTTOM_TYPES.map((bottom) => (
          <MarkerPoints
            key={bottom}
            bottom={bottom}
            markers={markers}
            radius={markerRadius}
            exaggeration={exaggeration}
          />
        ))}
    </>
  );
}
