// Routes load on their first visit. These two are large and always wanted, so they load at the start.
import '@/components/heats/heats-screen';
import '@/components/setup/setup-screen';
import { Root } from '@/components/shell/root';
import { keepOffline } from '@/store/device/offline';
import { thisDevice } from '@/store/device/this-device';

keepOffline();

export default function Layout() {
  return <Root device={thisDevice} />;
}
