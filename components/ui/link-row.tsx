import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Hint } from './hint';
import { Icon, type IconShape } from './icon';
import { Panel } from './panel';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  href: Href;
  icon: IconShape;
  title: string;
  text: string;
  testID: string;
}

export function LinkRow({ href, icon, title, text, testID }: Props) {
  return (
    <Touchable testID={testID} onPress={() => router.navigate(href)} style={{ flexGrow: 1 }}>
      <Panel fill style={{ justifyContent: 'center' }}>
        <Row gap="m">
          <Icon shape={icon} size={24} />
          <Column gap="none" grow>
            <Text variant="strong">{title}</Text>
            <Hint>{text}</Hint>
          </Column>
          <Icon shape={ChevronRight} />
        </Row>
      </Panel>
    </Touchable>
  );
}
