import { useSheetModule } from './animated/load';
import type { SheetProps } from './animated/sliding-sheet';

/** Open while it is mounted. */
export function Sheet(props: SheetProps) {
  const loaded = useSheetModule();
  return loaded && <loaded.SlidingSheet {...props} />;
}
