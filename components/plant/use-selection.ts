import { router, useLocalSearchParams } from 'expo-router';

import { goBack } from '../ui/go-back';
import { useIsStillHere } from '../ui/screen';
import { useLayout } from '../ui/use-layout';

/** The route's id for a record that is being added. */
export const NEW = 'new';

/** Which record of a list is open. On a tablet it stands beside the list, and on a phone over it. */
export function useSelection(
  pathname: `/plant/${'converters' | 'grades' | 'materials' | 'alloys'}`,
) {
  const { tablet } = useLayout();
  const { id, copy } = useLocalSearchParams<{ id?: string; copy?: string }>();
  const isStillHere = useIsStillHere();
  const show = (shown?: string, asCopy?: boolean) =>
    router.setParams({ id: shown, copy: asCopy ? 'yes' : undefined });
  return {
    pathname,
    id,
    isCopy: copy !== undefined,
    show,
    open: (opened: string) =>
      tablet ? show(opened) : router.push({ pathname, params: { id: opened } }),
    /** After a save, or with no id after a delete. */
    leave(savedId?: string) {
      if (!isStillHere()) return;
      if (tablet) show(savedId);
      else goBack(pathname);
    },
  };
}

export type RecordChoice = ReturnType<typeof useSelection>;
