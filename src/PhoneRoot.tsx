import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { App } from './App';
import { CrashScreen } from './components/App/CrashScreen';
import type { Services } from './services/types';
import { ThemeProvider } from './theme';

interface PhoneRootProps {
  createServices: () => Promise<Services>;
}

function AppLoader({ createServices }: PhoneRootProps) {
  const [services, setServices] = useState<Services | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    createServices().then(setServices, showBoundary);
  }, [createServices, showBoundary]);

  return services && <App services={services} />;
}

/** Shows the app once its storage is open, and offers a restart if that fails. */
export function PhoneRoot({ createServices }: PhoneRootProps) {
  return (
    <ThemeProvider name="dark">
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppLoader createServices={createServices} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
