import { useNavigation, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { goBack } from './go-back';
import { Column, Row } from './stack';
import { Text } from './text';
import { space, themed } from './theme';
import { createForm, FieldOrderContext, FormContext, useTyping } from './typing/form';
import { useLayout } from './use-layout';
import { useWords } from '../i18n/use-words';

const NONE: readonly string[] = [];

/** For moving on once a task has ended, unless the user has gone elsewhere meanwhile. */
export function useIsStillHere(): () => boolean {
  return useNavigation().isFocused;
}

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Gives the screen a Back button. */
  parent?: Href;
  /** Controls at the end of the title bar. */
  actions?: ReactNode;
  /** The fields that take the keypad, in the order that Next visits them. */
  keypadFields?: readonly string[];
  children: ReactNode;
}

export function Screen({ title, subtitle, parent, actions, keypadFields = NONE, children }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { cramped } = useLayout();
  const [form] = useState(createForm);
  return (
    <FormContext value={form}>
      <FieldOrderContext value={keypadFields}>
        <View role="main" style={styles.screen}>
          <Row style={[styles.bar, parent !== undefined && styles.withBack]}>
            {parent !== undefined && (
              <Button
                testID="back"
                kind="quiet"
                icon={ArrowLeft}
                iconOnly
                label={t('common.back')}
                onPress={() => goBack(parent)}
              />
            )}
            <Column gap="none" grow>
              <Text variant={cramped ? 'label' : 'title'} heading={1}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="small" tone="muted">
                  {subtitle}
                </Text>
              )}
            </Column>
            {actions}
          </Row>
          {children}
        </View>
      </FieldOrderContext>
    </FormContext>
  );
}

/** Pinned under a screen's content. On a short screen it gives way to the keypad. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { short } = useLayout();
  const typing = useTyping((state) => state.keypad);
  return <View style={[styles.footer, short && typing && styles.hidden]}>{children}</View>;
}

const useStyles = themed((colours) => {
  const strip = {
    paddingHorizontal: space.m,
    paddingVertical: 6,
    backgroundColor: colours.panel,
    borderColor: colours.line,
  };
  return {
    screen: { flex: 1, backgroundColor: colours.ground },
    bar: { ...strip, minHeight: 61, paddingLeft: space.l, borderBottomWidth: 1 },
    withBack: { paddingLeft: space.xs },
    footer: { ...strip, borderTopWidth: 1 },
    hidden: { display: 'none' },
  };
});
