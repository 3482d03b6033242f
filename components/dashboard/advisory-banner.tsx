import Info from 'lucide-react-native/icons/info';

import { useWords } from '../i18n/use-words';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';

export function AdvisoryBanner() {
  const { t } = useWords();
  return (
    <Row style={useStyles().banner}>
      <Icon shape={Info} size={18} />
      <Text variant="note">{t('common.advisory')}</Text>
    </Row>
  );
}

const useStyles = themed((colours) => ({
  banner: { paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: colours.band },
}));
