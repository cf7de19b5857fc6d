import { Stack } from 'expo-router';

import { ControlsHost } from '@/features/accessories';
import { PermissionGate, SizeGate, Welcome } from '@/features/onboarding';
import { IdleWatcher } from '@/features/rest';
import { AppFrame, PromptHost, ScreenGate } from '@/features/shell';
import { DeviceProvider, HomeProvider } from '@/providers';
import { OverlayProvider } from '@/ui/Overlay';

export { CrashScreen as ErrorBoundary } from '@/features/shell';

export default function AppRoot() {
  return (
    <DeviceProvider>
      <OverlayProvider overlay={<PromptHost />}>
        <HomeProvider fallback={<Welcome />}>
          <PermissionGate>
            <SizeGate>
              <IdleWatcher>
                <AppFrame>
                  <Stack
                    screenOptions={{ headerShown: false }}
                    screenLayout={({ children }) => <ScreenGate>{children}</ScreenGate>}
                  />
                  <ControlsHost />
                </AppFrame>
              </IdleWatcher>
            </SizeGate>
          </PermissionGate>
        </HomeProvider>
      </OverlayProvider>
    </DeviceProvider>
  );
}
