import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryScreen } from '@/components/shell/recovery-screen';
import { SystemAppearance, type SetNativeColorScheme } from '@/components/shell/system-appearance';
import { DialogHost } from '@/components/ui/dialog-host';
import { NativeDatePicker } from '@/components/ui/native-date-picker';
import { ToastHost } from '@/components/ui/toast-host';
import { DatePickerProvider, type DatePickerComponent } from '@/contexts/date-picker-context';
import { DialogProvider } from '@/contexts/dialog-context';
import { ServicesContext } from '@/contexts/services-context';
import { ThemeProvider } from '@/contexts/theme-context';
import { ToastProvider, type ScreenReaderQuery } from '@/contexts/toast-context';
import { TouchShieldProvider } from '@/contexts/touch-shield-context';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { useInviteLinks } from '@/hooks/use-invite-links';
import { useAccountState, usePreference, useServices } from '@/hooks/use-services';
import type { AppServices } from '@/services/app-services';

import { AccountSwitch } from './navigation/account-switch';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  datePicker?: DatePickerComponent;
  setNativeColorScheme?: SetNativeColorScheme;
  isScreenReaderEnabled?: ScreenReaderQuery;
}

export function App({
  services,
  datePicker = NativeDatePicker,
  setNativeColorScheme = Appearance.setColorScheme,
  isScreenReaderEnabled,
}: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <DatePickerProvider component={datePicker}>
            <AppContent
              setNativeColorScheme={setNativeColorScheme}
              isScreenReaderEnabled={isScreenReaderEnabled}
            />
          </DatePickerProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppContentProps {
  setNativeColorScheme: SetNativeColorScheme;
  isScreenReaderEnabled?: ScreenReaderQuery;
}

function AppContent({ setNativeColorScheme, isScreenReaderEnabled }: AppContentProps) {
  const { account } = useServices();
  const { status } = useAccountState();
  const areFontsReady = useAppFonts();
  const [themePreference] = usePreference('theme');
  const [, setLastSectionId] = usePreference('lastSectionId');
  useInviteLinks();

  useEffect(() => void account.restore(), [account]);
  useEffect(() => {
    if (areFontsReady && status !== 'loading') SplashScreen.hide();
  }, [areFontsReady, status]);

  if (!areFontsReady) return null;
  return (
    <ThemeProvider preference={themePreference}>
      <SystemAppearance preference={themePreference} setNativeColorScheme={setNativeColorScheme} />
      <ToastProvider isScreenReaderEnabled={isScreenReaderEnabled}>
        <DialogProvider>
          <TouchShieldProvider>
            {/* Restarts on the section picker, in case the last section caused the error. */}
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onReset={() => setLastSectionId(null)}
            >
              <AccountSwitch />
            </ErrorBoundary>
            <ToastHost />
            <DialogHost />
          </TouchShieldProvider>
        </DialogProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
