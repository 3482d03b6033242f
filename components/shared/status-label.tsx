import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { statusOf, type Heat } from '@/store/logbook/heat';

import { useWords } from '../i18n/use-words';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

const ICONS = { predicted: Clock, measured: Check, outlier: TriangleAlert, spoilt: CircleOff };

export function StatusLabel({ heat }: { heat: Heat }) {
  const { t } = useWords();
  const status = statusOf(heat);
  const tone = status === 'outlier' ? 'warning' : 'muted';
  const awaited = heat.pending && (heat.pending.c === undefined ? 'needsC' : 'needsT');
  return (
    <Row gap="xs">
      <Icon shape={ICONS[status]} tone={tone} size={13} />
      <Text variant="small" tone={tone}>
        {t(`status.${awaited ?? status}`)}
      </Text>
    </Row>
  );
}
