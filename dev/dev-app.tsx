import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/app/App';

import type { DevServices } from './dev-services';
import { DevPanel } from './panel/dev-panel';
import { LoginsSection } from './panel/logins-section';
import { NetworkSection } from './panel/network-section';
import { RemindersSection } from './panel/reminders-section';

interface DevAppProps extends DevServices {
  isPanelVisible: boolean;
}

export function DevApp({
  adapters,
  services,
  signalSwitch,
  pushGateway,
  notificationLog,
  controls,
  isPanelVisible,
}: DevAppProps) {
  // The app starts after the switch is restored, so that an offline start sends nothing.
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void signalSwitch.restore().then(() => setIsRestored(true));
  }, [signalSwitch]);
  if (!isRestored) return null;

  return (
    <View style={styles.root}>
      <App
        services={services}
        datePicker={adapters.datePicker}
        setNativeColorScheme={adapters.setNativeColorScheme}
        isScreenReaderEnabled={adapters.isScreenReaderEnabled}
      />
      {isPanelVisible && (
        <DevPanel
          renderSections={(closePanel) => (
            <>
              <NetworkSection signalSwitch={signalSwitch} />
              <LoginsSection
                serverHost={adapters.serverHost}
                signIn={controls.signIn}
                onSignedIn={closePanel}
              />
              <RemindersSection
                serverHost={adapters.serverHost}
                pushGateway={pushGateway}
                notificationLog={notificationLog}
                setPermissionDenied={controls.setPermissionDenied}
              />
            </>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
