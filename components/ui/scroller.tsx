import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { space } from './theme';
import { useForm } from './typing/form';

interface Props {
  /** For a single column of text, which should not stretch across a tablet. */
  narrow?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls its content, and keeps the active field in view as a keypad or keyboard takes room. */
export function Scroller({ narrow, style, children }: Props) {
  const form = useForm();
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const top = useRef<View>(null);

  const reveal = useCallback(async () => {
    const [field, window, content] = await Promise.all(
      [form.activeField()?.view(), frame.current, top.current].map(boxOf),
    );
    if (!field || !window || !content || field.x < window.x || field.x >= window.x + window.width)
      return;
    const hiddenBelow = Math.max(0, field.y + field.height - window.y - window.height);
    const by = Math.min(field.y - window.y, hiddenBelow);
    if (by !== 0) scroll.current?.scrollTo({ y: window.y - content.y + by, animated: false });
  }, [form]);

  useEffect(
    () => form.store.subscribe((now, before) => now.field !== before.field && reveal()),
    [form, reveal],
  );

  return (
    <View ref={frame} collapsable={false} onLayout={reveal} style={styles.frame}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <View
          ref={top}
          collapsable={false}
          style={[styles.fill, styles.content, narrow && styles.narrow, style]}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const boxOf = (view: View | null | undefined) =>
  view &&
  new Promise<LayoutRectangle>((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );

const styles = StyleSheet.create({
  frame: { flex: 1 },
  fill: { flexGrow: 1 },
  content: { padding: space.m, gap: space.m },
  narrow: { width: '100%', maxWidth: 720, alignSelf: 'center' },
});
