import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface Props {
  id: string;
  tone: 'muted' | 'warning' | 'danger';
  text?: string;
}

/** The line under a field. It keeps its height when it is empty, so that the form holds still. */
export const FieldMessage = memo(function FieldMessage({ id, tone, text = ' ' }: Props) {
  return (
    <Row gap="xs" aria-live={tone === 'danger' ? 'polite' : undefined}>
      {tone !== 'muted' && <Icon shape={CircleAlert} tone={tone} size={13} />}
      <Text id={id} variant="small" tone={tone} grow align={tone === 'muted' ? 'right' : undefined}>
        {text}
      </Text>
    </Row>
  );
});
