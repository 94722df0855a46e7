import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { INITIAL_ORBIT, PITCH_RANGE_RAD } from '../../domain/map/orbitCamera';
import type { Size } from '../../domain/map/viewport';
import { IDENTITY_ZOOM } from '../../domain/map/zoom';
import { clampToRange } from '../../domain/numbers/range';
import { useZoom } from './useZoom';

const RADIANS_PER_DP = 0.007;
const SMOOTHING = { duration: 140, easing: Easing.out(Easing.quad) };

/** One finger rotates and tilts; two fingers zoom and pan. `pose` changes only during a motion. */
export function useOrbitControls(size: Size, resetCount: number) {
  const [pose, setPose] = useState({ orbit: INITIAL_ORBIT, zoom: IDENTITY_ZOOM });
  const { zoom, pinchGesture, panGesture, zoomAboutCentre } = useZoom(size, resetCount);
  const targetOrbit = useSharedValue(INITIAL_ORBIT);
  const yawRad = useDerivedValue(() => withTiming(targetOrbit.get().yawRad, SMOOTHING));
  const pitchRad = useDerivedValue(() => withTiming(targetOrbit.get().pitchRad, SMOOTHING));

  useEffect(() => {
    targetOrbit.set(INITIAL_ORBIT);
  }, [targetOrbit, resetCount]);

  useAnimatedReaction(
    () => ({ orbit: { yawRad: yawRad.get(), pitchRad: pitchRad.get() }, zoom: zoom.get() }),
    (currentPose) => scheduleOnRN(setPose, currentPose),
  );

  const rotateGesture = Gesture.Pan()
    .maxPointers(1)
    .withTestId('map-rotate')
    .onChange(({ changeX, changeY }) => {
      const orbit = targetOrbit.get();
      targetOrbit.set({
        yawRad: orbit.yawRad - changeX * RADIANS_PER_DP,
        pitchRad: clampToRange(orbit.pitchRad + changeY * RADIANS_PER_DP, PITCH_RANGE_RAD),
      });
    });

  const orbitGesture = Gesture.Simultaneous(rotateGesture, pinchGesture, panGesture.minPointers(2));
  return { pose, orbitGesture, zoomAboutCentre };
}
