import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { RADIUS, space, themed, TOUCH } from './theme';

const SHOWN_MS = 3000;

const useToast = create<{ text: string | null }>(() => ({ text: null }));

/** Confirms that something went well. A failure is never a toast: it stays until it is dealt with. */
export function confirmDone(text: string) {
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
}

export const dismissToast = () => useToast.setState({ text: null });

export function Toast() {
  const styles = useStyles();
  const toast = useToast();
  useEffect(() => {
    if (toast.text === null) return;
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={styles.place}>
      {toast.text !== null && (
        <Row style={styles.toast}>
          <Icon shape={Check} tone="accent" />
          <Text variant="label">{toast.text}</Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themed((colours) => ({
  place: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    // Clear of a screen's footer.
    bottom: TOUCH + space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colours.accentTint,
    borderColor: colours.accent,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
}));
