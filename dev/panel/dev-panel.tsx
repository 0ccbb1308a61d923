import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { PANEL_COLORS } from './panel-rows';

interface DevPanelProps {
  renderSections: (closePanel: () => void) => ReactNode;
}

/** A tab on the right edge of the screen, which opens a drawer over the app. */
export function DevPanel({ renderSections }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        hitSlop={{ left: 8 }}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="Close dev panel"
        onPress={closePanel}
        style={styles.scrim}
      />
      <ScrollView style={styles.drawer} contentContainerStyle={styles.drawerContent}>
        {renderSections(closePanel)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 16,
    paddingVertical: 12,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLORS.primarySoft,
  },
  tabLabel: { color: PANEL_COLORS.text, fontSize: 10, fontWeight: '700', textAlign: 'center' },
  overlay: { position: 'absolute', inset: 0, flexDirection: 'row' },
  scrim: { flex: 1, backgroundColor: PANEL_COLORS.scrim },
  drawer: { flexGrow: 0, width: 264, backgroundColor: PANEL_COLORS.surface },
  drawerContent: { gap: 20, paddingHorizontal: 12, paddingVertical: 60 },
});
