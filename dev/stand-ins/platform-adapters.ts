import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {
  browserLocalPersistence,
  getReactNativePersistence,
  type Persistence,
} from 'firebase/auth';
import { AccessibilityInfo, Appearance } from 'react-native';

import { NativeDatePicker } from '@/components/ui/native-date-picker';
import type { DatePickerComponent } from '@/contexts/date-picker-context';
import { LOOPBACK_HOST } from '@/dev/servers/environments';
import type { Dependencies } from '@/services/dependencies';

import { BrowserDatePicker } from './browser-date-picker';
import { browserFileGateway } from './browser-file-gateway';
import { MemoryNotifier } from './memory-notifier';

/** What differs between the dev app on a phone and its browser preview. */
export interface PlatformAdapters {
  /** The computer that runs `npm run dev`. */
  serverHost: string;
  authPersistence: Persistence;
  datePicker: DatePickerComponent;
  setNativeColorScheme: typeof Appearance.setColorScheme;
  isScreenReaderEnabled: typeof AccessibilityInfo.isScreenReaderEnabled;
  /** Replacements for the device dependencies that this platform lacks. */
  standIns: Partial<Dependencies>;
}

export function createPhoneAdapters(): PlatformAdapters {
  return {
    serverHost: Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST,
    authPersistence: getReactNativePersistence(AsyncStorage),
    datePicker: NativeDatePicker,
    setNativeColorScheme: Appearance.setColorScheme,
    isScreenReaderEnabled: AccessibilityInfo.isScreenReaderEnabled,
    standIns: {},
  };
}

export function createBrowserAdapters(): PlatformAdapters {
  return {
    serverHost: window.location.hostname,
    authPersistence: browserLocalPersistence,
    datePicker: BrowserDatePicker,
    setNativeColorScheme: () => {},
    // react-native-web always resolves true.
    isScreenReaderEnabled: () => Promise.resolve(false),
    standIns: { files: browserFileGateway, notifier: new MemoryNotifier() },
  };
}
