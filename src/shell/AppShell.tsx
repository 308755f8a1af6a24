import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppNavigation } from '@/navigation/AppNavigation';
import { darkColors } from '@/theme';

import { ErrorFallback } from './ErrorFallback';
import { MessageOverlay } from './MessageOverlay';
import { ThemeProvider } from './ThemeProvider';
import { useLaunchTasks } from './useLaunchTasks';
import { useReminderScheduling } from './useReminderScheduling';

export function AppShell(): ReactElement {
  useLaunchTasks();
  useReminderScheduling();
  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProvider>
        <ErrorBoundary FallbackComponent={ErrorFallback}>
          <AppNavigation />
          <MessageOverlay />
        </ErrorBoundary>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

// The splash screen's colour, which shows until the navigator has resolved the launch link.
const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: darkColors.night } });
