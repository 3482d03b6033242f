import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../../i18n/use-words';
import { Button } from '../button';
import { Row } from '../stack';
import { Text } from '../text';
import { space, themed } from '../theme';
import { useLayout } from '../use-layout';

const SLIDE = { duration: 160 };

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** [dp] At normal text size. */
  width?: number;
  children: ReactNode;
}

/** The modal around it holds the focus and answers Back and Escape. */
export function SlidingSheet({ title, onClose, width = 560, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const { textScale, cramped } = useLayout();
  const margin = Math.max(0, (useWindowDimensions().width - width * textScale) / 2);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          // Otherwise its frame clips, and a browser scrolls that frame to a button sliding in.
          detached
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          animationConfigs={SLIDE}
          enableContentPanningGesture={false}
          topInset={insets.top + space.xl}
          containerStyle={{ marginHorizontal: margin }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.sheet}
            contentContainerStyle={[styles.content, { paddingBottom: space.xl + insets.bottom }]}
          >
            <Row>
              <Text variant={cramped ? 'label' : 'title'} heading={2} grow>
                {title}
              </Text>
              <Button
                testID="close-sheet"
                kind="quiet"
                icon={X}
                iconOnly
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  sheet: {
    backgroundColor: colours.panel,
    borderTopLeftRadius: space.s,
    borderTopRightRadius: space.s,
  },
  content: { paddingTop: space.m, paddingHorizontal: space.l, gap: space.m },
}));
