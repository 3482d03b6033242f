import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { RADIUS, space, themed } from './theme';

export const TONE_ICONS = { muted: Info, warning: TriangleAlert, danger: OctagonAlert };

interface Props {
  tone?: keyof typeof TONE_ICONS;
  title?: string;
  text?: string;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({ tone = 'muted', title, text, children }: Props) {
  const styles = useStyles();
  return (
    <Row
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, styles[tone]]}
    >
      <Icon shape={TONE_ICONS[tone]} tone={tone} />
      <Column grow gap="xs" align="flex-start">
        {title !== undefined && (
          <Text variant="label" tone={tone === 'muted' ? 'text' : tone}>
            {title}
          </Text>
        )}
        {text !== undefined && <Text variant="note">{text}</Text>}
        {children}
      </Column>
    </Row>
  );
}

const useStyles = themed((colours) => ({
  notice: { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: RADIUS },
  muted: { backgroundColor: colours.band },
  warning: { backgroundColor: colours.warningTint },
  danger: { backgroundColor: colours.dangerTint },
}));
