import { useState } from 'react';
import type { LayoutChangeEvent, ImageStyle, ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface PhotoViewer {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  measure(event: LayoutChangeEvent): void;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  turnStyle: ImageStyle;
  /** For those who cannot pinch. */
  toggleZoom(): void;
  turn(): void;
}

const BUTTON_ZOOM = 2.5;
const MAX_ZOOM = 6;

/** Zooms, drags and turns a photo, which never leaves its frame. */
export function usePhotoViewer(): PhotoViewer {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [quarterTurns, setQuarterTurns] = useState(0);
  const zoom = useSharedValue(1);
  // From -1 to 1, as a share of how far the zoomed photo overflows on that side.
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
    },
  });
  const drag = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const overflow = (zoom.get() - 1) / 2;
      if (overflow > 0) {
        x.set(clamp(x.get() + changeX / (width * overflow), -1, 1));
        y.set(clamp(y.get() + changeY / (height * overflow), -1, 1));
      }
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, drag),
    measure: event => setFrame(event.nativeEvent.layout),
    zoomStyle: useAnimatedStyle<ViewStyle>(() => {
      const overflow = (zoom.get() - 1) / 2;
      return {
        transform: [
          { translateX: x.get() * width * overflow },
          { translateY: y.get() * height * overflow },
          { scale: zoom.get() },
        ],
      };
    }),
    turnStyle: {
      ...(quarterTurns % 2
        ? { width: height, height: width }
        : { width, height }),
      transform: [{ rotate: `${quarterTurns * 90}deg` }],
    },
    toggleZoom: () => zoom.set(withTiming(zoom.get() > 1 ? 1 : BUTTON_ZOOM)),
    turn: () => setQuarterTurns((quarterTurns + 1) % 4),
  };
}
