import { useStore } from 'zustand';

import type { SignalSwitch } from '@/dev/stand-ins/signal-switch';

import { PanelSection, PanelSwitch } from './panel-rows';

export function NetworkSection({ signalSwitch }: { signalSwitch: SignalSwitch }) {
  const { isOffline } = useStore(signalSwitch.state);
  return (
    <PanelSection title="Network">
      <PanelSwitch
        label="No signal"
        value={isOffline}
        onChange={(value) => signalSwitch.setOffline(value)}
      />
    </PanelSection>
  );
}
