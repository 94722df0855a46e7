import { useCallback, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shallow } from 'zustand/shallow';

import { IDENTITY_ZOOM, type Zoom } from '../../domain/map/zoom';

const REDRAW_INTERVAL_MS = 120;

/** Follows `liveZoom` at most once per REDRAW_INTERVAL_MS, because redrawing an SVG is slow. */
export function useDrawnZoom(liveZoom: SharedValue<Zoom>): Zoom {
  const [drawnZoom, setDrawnZoom] = useState(IDENTITY_ZOOM);
  const latestZoomRef = useRef(IDENTITY_ZOOM);
  const isRedrawScheduledRef = useRef(false);

  const scheduleRedraw = useCallback((zoom: Zoom) => {
    if (shallow(zoom, latestZoomRef.current)) return;
    latestZoomRef.current = zoom;
    if (isRedrawScheduledRef.current) return;
    isRedrawScheduledRef.current = true;
    setTimeout(() => {
      isRedrawScheduledRef.current = false;
      setDrawnZoom(latestZoomRef.current);
    }, REDRAW_INTERVAL_MS);
  }, []);

  useAnimatedReaction(
    () => liveZoom.get(),
    (zoom) => scheduleOnRN(scheduleRedraw, zoom),
  );

  return drawnZoom;
}
