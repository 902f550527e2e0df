import { useState } from 'react';
import {
  usePinchGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface GridZoom {
  /** Follows the fingers, on the UI thread. */
  live: SharedValue<number>;
  /** Where it last came to rest. Text is fitted to this one. */
  settled: number;
  pinch: PinchGesture;
  /** For those who cannot pinch. */
  toggle(): void;
}

const BUTTON_ZOOM = 2;
const MAX_ZOOM = 3;

export function useGridZoom(): GridZoom {
  const live = useSharedValue(1);
  const [settled, settle] = useState(1);
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      live.set(clamp(live.get() * scaleChange, 1, MAX_ZOOM));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(settle, live.get());
    },
  });
  const toggle = (): void => {
    const target = settled > 1 ? 1 : BUTTON_ZOOM;
    live.set(withTiming(target));
    settle(target);
  };
  return { live, settled, pinch, toggle };
}
