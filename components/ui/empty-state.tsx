import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconShape } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { space, useColours } from './theme';
import { useWords } from '../i18n/use-words';

interface Props {
  icon: IconShape;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  return (
    <Column align="center" style={styles.space}>
      <Icon shape={icon} size={40} />
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center" style={styles.text}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

export function Loading() {
  const { t } = useWords();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColours().muted}
      style={styles.space}
    />
  );
}

const styles = StyleSheet.create({
  space: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 40,
  },
  text: { maxWidth: 460, width: '100%' },
});
