import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { useServices } from './hooks/useServices';
import { useTheme } from './hooks/useTheme';
import { AppNavigation } from './navigation/AppNavigation';
import { AppErrorScreen } from './screens/AppError/AppErrorScreen';
import { SplashScreen } from './screens/Splash/SplashScreen';
import type { AppServices } from './services/appServices';
import { NewerVersionError } from './stores/newerVersionError';

function AppContent(): ReactElement {
  const services = useServices();
  const { isPending, error, refetch } = useQuery({
    queryKey: ['initializeApp'],
    // React Query rejects undefined as a result.
    queryFn: () => services.initializeApp().then(() => null),
    staleTime: Infinity,
  });
  if (error) {
    const cause = error instanceof NewerVersionError ? 'newer_version' : 'unreadable_configuration';
    return <AppErrorScreen cause={cause} onRetry={() => void refetch()} />;
  }
  return isPending ? <SplashScreen /> : <AppNavigation />;
}

export function App({ services }: { services: AppServices }): ReactElement {
  const { isDark } = useTheme();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <AppProviders services={services}>
        <ErrorBoundary
          renderFallback={(resetError) => (
            <AppErrorScreen cause="render_failure" onRetry={resetError} />
          )}
        >
          <AppContent />
        </ErrorBoundary>
      </AppProviders>
    </SafeAreaProvider>
  );
}
