import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet, Text } from 'react-native';

import { colors } from '@/constants/colors';

import type { FakePrinterTransport } from '../fakePrinterTransport';
import { SlipImage } from './SlipImage';

type PrintedSlipsOverlayProps = { transport: FakePrinterTransport };

/** Once the fake printer has printed, a tab at the edge of the screen shows its slips, newest first. */
export function PrintedSlipsOverlay({ transport }: PrintedSlipsOverlayProps): ReactElement | null {
  const slips = useSyncExternalStore(transport.subscribeToSlips, transport.getSlips);
  const [isOpen, setIsOpen] = useState(false);

  if (slips.length === 0) return null;

  return (
    <>
      {isOpen && (
        <FlatList
          data={[...slips].reverse()}
          renderItem={({ item }) => <SlipImage bytes={item} />}
          style={[StyleSheet.absoluteFill, styles.list]}
          contentContainerStyle={styles.listContent}
        />
      )}
      <Pressable role="button" style={styles.tab} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.tabLabel}>{isOpen ? 'Hide' : `Slips ${slips.length}`}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.textMuted },
  listContent: { alignItems: 'center', gap: 16, paddingVertical: 64 },
  tab: { position: 'absolute', top: '50%', right: 0, padding: 8, backgroundColor: colors.text, opacity: 0.8 },
  tabLabel: { color: colors.white, fontSize: 12 },
});
