import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLOP = 16;
const TURN_AFTER = 56;

/** A sideways drag that turns a page, and leaves an upward one to the scroll view. */
export function useSwipe(
  onTurn: (by: number) => void,
  enabled: boolean,
): { pan: PanGesture; offset: SharedValue<number> } {
  const offset = useSharedValue(0);
  const pan = usePanGesture({
    enabled,
    maxPointers: 1,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) > TURN_AFTER) {
        scheduleOnRN(onTurn, -Math.sign(translationX));
      }
      offset.set(withTiming(0));
    },
  });
  return { pan, offset };
}
