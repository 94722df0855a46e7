import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '../../constants/theme';
import type { Size } from '../../domain/map/viewport';
import { IDENTITY_ZOOM } from '../../domain/map/zoom';
import { constrainPhoto, zoomPhoto } from '../../domain/session/photoZoom';
import { useTheme } from '../../hooks/useTheme';
import { CatchPhoto } from '../catches/CatchPhoto';

const DOUBLE_TAP_SCALE = 3;
/**
 * expo-image decodes at the size of its view, so a larger view, scaled down, keeps a zoom sharp.
 * Decoding at full size would exceed Android's bitmap limit for a photo over about 26 megapixels.
 */
const OVERSAMPLING_FACTOR = 2;
const MIN_SWIPE_DISTANCE = 64;
const TIMING_CONFIG = { duration: TRANSITION_DURATION_MS };

interface ZoomablePhotoProps {
  photoPath: string;
  /** The accessibility label. */
  label: string;
  frame: Size;
  /** `indexStep` is 1 after a swipe to the left and −1 after one to the right. */
  onSwipe: (indexStep: number) => void;
}

/** A pinch or a double tap zooms. A drag moves a zoomed photo, and swipes a fitted one. */
export function ZoomablePhoto({ photoPath, label, frame, onSwipe }: ZoomablePhotoProps) {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);
  const zoom = useSharedValue(IDENTITY_ZOOM);

  const getScaledZoom = (scale: number, frameX: number, frameY: number) => {
    'worklet';
    const focus = { x: frameX - frame.width / 2, y: frameY - frame.height / 2 };
    return constrainPhoto(zoomPhoto(zoom.get(), scale, focus), frame, aspectRatio);
  };

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(getScaledZoom(zoom.get().scale * scaleChange, focalX, focalY));
  });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(getScaledZoom(scale, x, y), TIMING_CONFIG));
    });

  const panGesture = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const movedZoom = { scale, x: x + changeX, y: y + changeY };
      zoom.set(scale > 1 ? constrainPhoto(movedZoom, frame, aspectRatio) : { ...movedZoom, y: 0 });
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (zoom.get().scale > 1) return;
      zoom.set(withTiming(IDENTITY_ZOOM, TIMING_CONFIG));
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, panGesture))}
    >
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <CatchPhoto
            photoPath={photoPath}
            label={label}
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={[styles.photo, { backgroundColor: colors.background }]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  photo: {
    width: `${100 * OVERSAMPLING_FACTOR}%`,
    height: `${100 * OVERSAMPLING_FACTOR}%`,
    transform: [{ scale: 1 / OVERSAMPLING_FACTOR }],
  },
});
