import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { screenEntries } from '../config/screens';
import type { ScreenParams } from '../types/screens';
import { GuardedScreen } from './GuardedScreen';

const Stack = createNativeStackNavigator<ScreenParams>();

/** Memoised, so that opening the menu or receiving a link redraws no screen. */
export const ScreenStack = memo(function Screens(): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={{ headerShown: false }}
    >
      {/* A render callback in place of `component` would redraw every screen whenever the stack changes. */}
      {screenEntries.map(({ name }) => (
        <Stack.Screen key={name} name={name} component={GuardedScreen} />
      ))}
    </Stack.Navigator>
  );
});
