import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppNavigation } from '@/navigation/AppNavigation';

import { ErrorFallback } from './ErrorFallback';
import { MessageOverlay } from './MessageOverlay';
import { ThemeProvider } from './ThemeProvider';
import { useLaunchTasks } from './useLaunchTasks';
import { useReminderScheduling } from './useReminderScheduling';

export function AppShell(): ReactElement {
  useLaunchTasks();
  useReminderScheduling();
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <ErrorBoundary FallbackComponent={ErrorFallback}>
          <AppNavigation />
          <MessageOverlay />
        </ErrorBoundary>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
