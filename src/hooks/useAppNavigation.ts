import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenParams } from '../types/screens';

export function useAppNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation();
}
