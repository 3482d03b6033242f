import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';

import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** Its content matters now, so it opens and cannot be closed. */
  pinned: boolean;
  testID: string;
  children: ReactNode;
}

export function Disclosure({ label, pinned, testID, children }: Props) {
  const [open, setOpen] = useState(pinned);
  if (pinned && !open) setOpen(true);
  const tone = pinned ? 'muted' : 'accent';
  return (
    <Column gap="none">
      <Touchable
        testID={testID}
        aria-expanded={open}
        disabled={pinned}
        onPress={() => setOpen(!open)}
      >
        <Row gap="xs">
          <Icon shape={open ? ChevronDown : ChevronRight} tone={tone} />
          <Text variant="label" tone={tone}>
            {label}
          </Text>
        </Row>
      </Touchable>
      {open && children}
    </Column>
  );
}
