import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n, speakLanguage } from '@/copy/i18n';
import { ServicesContext } from '@/hooks/services';
import { useLanguageStore } from '@/store/languageStore';
import { loadAppStores } from '@/store/loadStores';
import { PALETTES, SchemeContext } from '@/theme';
import { KeyboardRoot } from '@/ui/Keyboard';

import { loadFonts } from './fonts';
import { NavigationTheme } from './NavigationTheme';
import { pickServices } from './pickServices';
import { tellPlatformLanguage } from './platformLanguage';

void preventAutoHideAsync();

function createQueryClient() {
  // The hub is on the local network, so nothing waits for the internet.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, staleTime: 30_000, retry: 1, refetchOnWindowFocus: false },
      mutations: { networkMode },
    },
  });
}

/** Everything that does not depend on which home is open. */
export function DeviceProvider({ children }: { children: ReactNode }) {
  const [services] = useState(pickServices);
  const [queryClient] = useState(createQueryClient);
  const [isReady, setIsReady] = useState(false);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    // Without its fonts or its language the app still works, in the system's font or in English.
    const speak = () =>
      speakLanguage(useLanguageStore.getState().language ?? services.locale.language)
        .then(() => tellPlatformLanguage(i18n.language))
        .catch(() => undefined);
    const fonts = loadFonts().catch(() => undefined);
    // A browser swaps fonts in when they arrive.
    void Promise.all([loadAppStores().then(speak), Platform.OS !== 'web' && fonts]).then(() => {
      setIsReady(true);
      return hideAsync();
    });
    return useLanguageStore.subscribe(speak);
  }, [services]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[scheme].page }}>
      <KeyboardRoot>
        <SchemeContext value={scheme}>
          <NavigationTheme>
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>{isReady && children}</QueryClientProvider>
            </ServicesContext>
          </NavigationTheme>
        </SchemeContext>
      </KeyboardRoot>
    </GestureHandlerRootView>
  );
}
