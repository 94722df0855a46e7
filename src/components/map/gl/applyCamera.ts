import type { PerspectiveCamera } from 'three';

import { RADIANS_PER_DEGREE } from '../../../domain/geometry/position';
import { getCameraPosition, type OrbitCamera } from '../../../domain/map/orbitCamera';
import type { Size, Viewport } from '../../../domain/map/viewport';

/** Makes `glCamera` project as `createPerspective(camera)` followed by `viewport` does. */
export function applyCamera(
  glCamera: PerspectiveCamera,
  camera: OrbitCamera,
  viewport: Viewport,
  { width, height }: Size,
): void {
  glCamera.up.set(0, 0, 1);
  glCamera.position.set(...getCameraPosition(camera));
  glCamera.lookAt(...camera.target);
  glCamera.near = camera.distanceM / 10;
  glCamera.far = camera.distanceM * 3;
  glCamera.fov =
    (2 * Math.atan(height / 2 / viewport.scale / camera.distanceM)) / RADIANS_PER_DEGREE;
  glCamera.setViewOffset(
    width,
    height,
    width / 2 - viewport.x,
    height / 2 - viewport.y,
    width,
    height,
  );
}
