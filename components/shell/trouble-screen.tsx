import type { ReactNode } from 'react';

import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { IconShape } from '../ui/icon';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';

interface Props {
  icon: IconShape;
  title: string;
  text: string;
  way?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Stands in for a screen that cannot be shown: what happened, and the way on. */
export function TroubleScreen({ way, children, ...trouble }: Props) {
  const { t } = useWords();
  return (
    <Screen title={t('common.appName')}>
      <Scroller narrow>
        <Panel>
          <EmptyState {...trouble}>
            {way && <Button testID="way-on" kind="primary" {...way} />}
          </EmptyState>
        </Panel>
        {children}
      </Scroller>
    </Screen>
  );
}
