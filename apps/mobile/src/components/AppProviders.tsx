import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { FormattersContext } from '../hooks/useFormatters';
import { ReducedMotionContext } from '../hooks/useReducedMotion';
import { ServicesContext } from '../hooks/useServices';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { resolveFormatLocale } from '../i18n/resolveLanguage';
import type { AppServices } from '../services/appServices';
import { SnackbarProvider } from './SnackbarProvider';

/** The services retry and detect the network themselves, and no result outlives its screen. */
function createQueryClient(): QueryClient {
  const options = { retry: false, networkMode: 'always', gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function useSystemReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

function useLanguageFormatters({ i18n, device }: AppServices): Formatters {
  const { t } = useTranslation(undefined, { i18n });
  const locale = resolveFormatLocale(i18n.language, device.info.getLanguageTags());
  const uses24HourClock = device.info.uses24HourClock();
  return useMemo(() => createFormatters(t, locale, uses24HourClock), [t, locale, uses24HourClock]);
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const formatters = useLanguageFormatters(services);
  const isMotionReduced = useSystemReducedMotion();
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <FormattersContext value={formatters}>
          <ReducedMotionContext value={isMotionReduced}>
            <QueryClientProvider client={queryClient}>
              <SnackbarProvider>{children}</SnackbarProvider>
            </QueryClientProvider>
          </ReducedMotionContext>
        </FormattersContext>
      </I18nextProvider>
    </ServicesContext>
  );
}
