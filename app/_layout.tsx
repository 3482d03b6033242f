import { Root } from '@/components/shell/root';
import { keepOffline } from '@/store/device/offline';
import { thisDevice } from '@/store/device/this-device';

keepOffline();

export default function Layout() {
  return <Root device={thisDevice} />;
}
