import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { standingOf, type Heat } from '@/store/logbook/heat';

import { useWords } from '../i18n/use-words';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

const ICONS = { predicted: Clock, sound: Check, outlier: TriangleAlert };

export function StandingLabel({ heat }: { heat: Heat }) {
  const { t } = useWords();
  const standing = standingOf(heat);
  const tone = standing === 'outlier' ? 'warning' : 'muted';
  const awaited = heat.pending && (heat.pending.c === undefined ? 'needsC' : 'needsT');
  return (
    <Row gap="xs">
      <Icon shape={ICONS[standing]} tone={tone} size={13} />
      <Text variant="small" tone={tone}>
        {t(`standing.${awaited ?? standing}`)}
      </Text>
    </Row>
  );
}
