import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { Component, type ReactNode } from 'react';

import { RescuePanel } from './rescue-panel';
import { TroubleScreen } from './trouble-screen';
import { useWords } from '../i18n/use-words';

function CrashScreen({ retry }: { retry: () => void }) {
  const { t } = useWords();
  return (
    <TroubleScreen
      icon={OctagonAlert}
      title={t('recovery.crash.title')}
      text={t('recovery.crash.text')}
      way={{ label: t('common.tryAgain'), onPress: retry }}
    >
      <RescuePanel />
    </TroubleScreen>
  );
}

/** The draft and the logbook live outside React, so a screen that crashes takes neither with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen retry={() => this.setState({ crashed: false })} />;
  }
}
