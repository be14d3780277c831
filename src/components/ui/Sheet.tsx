import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetProps } from './SheetPanel';
import { useModalPresence } from './useModalPresence';

/** A bottom sheet that closes on a downward drag, a tap outside, its close button or Android back. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isMounted = useModalPresence(props.isVisible);
  if (!isMounted) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a separate native root, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <SheetPanel {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
