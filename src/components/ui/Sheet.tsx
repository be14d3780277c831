import { useContext, type ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ScreenFocusContext } from './screenFocus';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useModalPresence } from './useModalPresence';

/** A bottom sheet that closes on a downward drag, a tap outside, its close button or Android back. */
export function Sheet(props: SheetProps): ReactElement | null {
  // A modal would otherwise cover a screen that opens above its own, as after a tapped notification.
  const isVisible = useContext(ScreenFocusContext) && props.isVisible;
  const isMounted = useModalPresence(isVisible);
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
        <SheetPanel {...props} isVisible={isVisible} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
