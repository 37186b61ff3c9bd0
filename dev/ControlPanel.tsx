import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import type { PanelControl } from './panelControls';

const PANEL_WIDTH = 300;
const MAX_APP_WIDTH = 430;
/** The app changes stand-ins too, such as by requesting a permission. */
const REFRESH_INTERVAL_MS = 1000;

interface ControlPanelProps {
  listControls: () => PanelControl[];
}

function ControlPanel({ listControls }: ControlPanelProps): ReactElement {
  const [controls, setControls] = useState(listControls);

  useEffect(() => {
    const timer = setInterval(() => setControls(listControls()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [listControls]);

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <Text style={styles.title}>Stand-ins</Text>
      {controls.map(({ label, options }) => (
        <View key={label} style={styles.control}>
          <Text style={styles.label}>{label}</Text>
          {options.map((option) => (
            <Pressable
              key={option.label}
              role="button"
              aria-label={`${label}: ${option.label}`}
              style={[styles.option, option.isSelected && styles.selectedOption]}
              onPress={() => {
                option.select();
                setControls(listControls());
              }}
            >
              <Text style={styles.optionText}>{option.label}</Text>
            </Pressable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

/** Shows the panel beside the app in a wide window, and behind a tab at the edge in a narrow one. */
export function ControlPanelLayout({
  listControls,
  children,
}: PropsWithChildren<ControlPanelProps>): ReactElement {
  const isWide = useWindowDimensions().width >= MAX_APP_WIDTH + PANEL_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.window}>
      <View style={styles.app}>{children}</View>
      <View testID="control-panel" style={[styles.drawer, !isWide && styles.floatingDrawer]}>
        {!isWide && (
          <Pressable
            role="button"
            aria-label="Stand-ins"
            style={styles.tab}
            onPress={() => setIsOpen(!isOpen)}
          >
            <Text style={styles.optionText}>{isOpen ? '›' : '‹'}</Text>
          </Pressable>
        )}
        {(isWide || isOpen) && <ControlPanel listControls={listControls} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#22303C' },
  app: { flex: 1, maxWidth: MAX_APP_WIDTH, overflow: 'hidden' },
  drawer: { flexDirection: 'row', pointerEvents: 'box-none' },
  floatingDrawer: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  tab: {
    alignSelf: 'center',
    alignItems: 'center',
    width: 18,
    paddingVertical: 20,
    backgroundColor: '#22303C',
  },
  panel: { width: PANEL_WIDTH, backgroundColor: '#22303C' },
  panelContent: { gap: 14, paddingHorizontal: 16, paddingVertical: 48 },
  title: { color: '#FFFFFF', fontSize: 18, fontWeight: '700' },
  control: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  label: { width: '100%', color: '#B8C7D3', fontSize: 12 },
  option: { paddingVertical: 7, paddingHorizontal: 9, borderRadius: 6, backgroundColor: '#364857' },
  selectedOption: { backgroundColor: '#0069D9' },
  optionText: { color: '#FFFFFF', fontSize: 13 },
});
