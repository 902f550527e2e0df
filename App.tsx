import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { Toasts } from './src/components/Toasts';
import { colors } from './src/config/theme';
import { ServicesContext } from './src/hooks/useServices';
import { Root } from './src/navigation/Root';
import { CrashedApp } from './src/screens/home/CrashedScreen';
import {
  createServices,
  type Surroundings,
} from './src/services/createServices';

export function App(surroundings: Surroundings): ReactElement {
  const [services] = useState(() => createServices(surroundings));
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={services.i18n}>
            <QueryClientProvider client={services.queryClient}>
              <StatusBar barStyle="dark-content" />
              <CrashBoundary Fallback={CrashedApp}>
                <Root />
              </CrashBoundary>
              <Toasts />
            </QueryClientProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
