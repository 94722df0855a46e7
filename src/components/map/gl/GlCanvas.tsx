import { Canvas, type RootState } from '@react-three/fiber/native';
import { useIsFocused } from 'expo-router';
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import type { OrbitCamera } from '../../../domain/map/orbitCamera';
import type { Size, Viewport } from '../../../domain/map/viewport';
import { applyCamera } from './applyCamera';
import { GlErrorBoundary } from './GlErrorBoundary';

/** Stops fiber from resetting the projection on a resize. */
const MANUAL_CAMERA = { manual: true };
/** A native surface gets its new size some frames after the layout does. */
const RESIZE_FRAME_COUNT = 6;

interface GlCanvasProps {
  camera: OrbitCamera;
  viewport: Viewport;
  size: Size;
  /** Memoise it: a camera move then draws a frame without reconciling the scene. */
  scene: ReactNode;
  onError: () => void;
}

/** Draws `scene` on demand: one frame per change, and none while idle. */
export function GlCanvas(props: GlCanvasProps) {
  // Only the focused screen has a GL context, because expo-gl is unstable on some Android devices.
  // The change is deferred, so that creating or releasing the context does not delay a navigation.
  const isFocused = useDeferredValue(useIsFocused(), false);
  return isFocused && <MountedCanvas {...props} />;
}

function MountedCanvas({ camera, viewport, size, scene, onError }: GlCanvasProps) {
  const [root, setRoot] = useState<RootState | null>(null);

  useLayoutEffect(() => {
    if (!root || !('isPerspectiveCamera' in root.camera)) return;
    applyCamera(root.camera, camera, viewport, size);
    root.invalidate();
  }, [root, camera, viewport, size]);

  useEffect(() => {
    root?.invalidate(RESIZE_FRAME_COUNT);
  }, [root, size]);

  // The system may discard the drawn frame while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') root?.invalidate();
    });
    return () => subscription.remove();
  }, [root]);

  const canvas = useMemo(() => {
    function handleCreated(createdRoot: RootState) {
      createdRoot.gl.debug.onShaderError = () => onError();
      setRoot(createdRoot);
    }
    return (
      <Canvas
        flat
        frameloop="demand"
        pointerEvents="none"
        camera={MANUAL_CAMERA}
        onCreated={handleCreated}
      >
        {scene}
      </Canvas>
    );
  }, [scene, onError]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.canvas]}>
      <GlErrorBoundary onError={onError}>{canvas}</GlErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { pointerEvents: 'none' } });
