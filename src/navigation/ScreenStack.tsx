import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { screenEntries } from '../config/screens';
import type { ScreenParams } from '../types/screens';
import { GuardedScreen } from './GuardedScreen';

const Stack = createNativeStackNavigator<ScreenParams>();

// Given as `component`, a screen is not redrawn whenever the stack changes.
const screens = screenEntries.map(entry => (
  <Stack.Screen
    key={entry.name}
    name={entry.name}
    component={() => <GuardedScreen entry={entry} />}
  />
));

/** Memoised, so that opening the menu or receiving a link redraws no screen. */
export const ScreenStack = memo(function Screens(): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={{ headerShown: false }}
    >
      {screens}
    </Stack.Navigator>
  );
});
