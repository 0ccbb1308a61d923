import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { THEMES } from '@/constants/theme';

/** The panel is outside the app's providers, so it uses one fixed palette. */
export const PANEL_COLORS = THEMES.dark.colors;

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text style={styles.detail}>{title}</Text>
      {children}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  detail?: string;
  onPress: () => void;
}

export function PanelButton({ label, detail, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      <View>
        <Text style={styles.label}>{label}</Text>
        {detail !== undefined && <Text style={styles.detail}>{detail}</Text>}
      </View>
    </Pressable>
  );
}

interface PanelSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PanelSwitch({ label, value, onChange }: PanelSwitchProps) {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

export function PanelText({ label, detail }: { label: string; detail: string }) {
  return (
    <View>
      <Text style={styles.label}>{label}</Text>
      <Text style={styles.detail}>{detail}</Text>
    </View>
  );
}

export function PanelError({ message }: { message: string }) {
  return <Text style={styles.error}>{message}</Text>;
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.surfaceMuted,
  },
  pressedRow: { backgroundColor: PANEL_COLORS.primarySoft },
  label: { color: PANEL_COLORS.text, fontSize: 15, fontWeight: '600' },
  detail: { color: PANEL_COLORS.textMuted, fontSize: 13 },
  error: { color: PANEL_COLORS.danger, fontSize: 13 },
});
