import OctagonAlert from 'lucide-react-native/icons/octagon-alert';

import type { Outcome } from '@/store/logbook/outcome';

import { useTask } from './use-task';
import { en } from '../i18n/en';
import { useWords } from '../i18n/use-words';
import { useLiveRegion } from '../ui/announce';
import { Button, type ButtonProps } from '../ui/button';
import { useFormLock } from '../ui/typing/form';

export interface Task<Value> {
  action: () => Promise<Outcome<Value, keyof typeof en.refusal> | null>;
  onDone?: (value: Value) => void;
}

export interface TaskButtonProps<Value> extends Task<Value>, Omit<ButtonProps, 'onPress'> {
  /** Its screen leaves on success, and meanwhile takes neither an edit nor a second tap. */
  once?: boolean;
  /** For an action that takes long enough to be seen. */
  busyLabel?: string;
}

/** A button for something that can fail. It then says so in its own place, ready for another try. */
export function TaskButton<Value>({
  action,
  onDone,
  once,
  busyLabel,
  ...button
}: TaskButtonProps<Value>) {
  const { t } = useWords();
  const { run, busy, done, refusal } = useTask(action, onDone);
  useFormLock(Boolean(once && (busy || done)));
  const live = useLiveRegion(refusal && t(`refusal.${refusal}`), 'assertive');
  return (
    <Button
      {...button}
      {...(busy && busyLabel !== undefined && { label: busyLabel })}
      {...(refusal && {
        kind: 'danger',
        icon: OctagonAlert,
        iconOnly: false,
        label: t(`refusal.${refusal}`),
      })}
      {...live}
      aria-busy={busy}
      style={[button.style, busy && { opacity: 0.6 }]}
      onPress={() => !(busy || (once && done)) && run()}
    />
  );
}
