import { Root } from '@/components/shell/root';
import { thisDevice } from '@/store/device/this-device';

export default function Layout() {
  return <Root device={thisDevice} />;
}
