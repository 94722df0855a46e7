import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Size } from '../../domain/map/viewport';
import { IDENTITY_ZOOM, scaleZoom, translateZoom } from '../../domain/map/zoom';

/** Pan and zoom on the UI thread. A change of `resetCount` returns to IDENTITY_ZOOM. */
export function useZoom(size: Size, resetCount: number) {
  const zoom = useSharedValue(IDENTITY_ZOOM);

  useEffect(() => {
    zoom.set(IDENTITY_ZOOM);
  }, [zoom, resetCount]);

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }));
  });

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });

  function zoomAboutCentre(factor: number) {
    zoom.set(scaleZoom(zoom.get(), factor, { x: size.width / 2, y: size.height / 2 }));
  }

  return { zoom, pinchGesture, panGesture, zoomAboutCentre };
}
