import { useState, type ReactNode } from 'react';

import { useApp } from '@/store/state/hooks';

import { LongTask } from './long-task';
import { TaskButton, type Task } from './task-button';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import type { IconShape } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Grid } from '../ui/stack';
import { Text } from '../ui/text';
import { useElapsed } from '../ui/use-elapsed';

/** The button may slide in under the finger, so it waits out the second half of a double tap. */
const DOUBLE_TAP_MS = 600;

interface Question extends Task<unknown> {
  title: string;
  text: string;
  confirm: string;
  icon: IconShape;
  /** Nothing is lost by saying yes. */
  harmless?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  text,
  confirm,
  icon,
  harmless,
  action,
  onDone,
  onClose,
  children,
  afterPicker,
}: Question & {
  onClose: () => void;
  /** It opens once a file has been read, so no tap can run on into it. */
  afterPicker?: boolean;
}) {
  const { t } = useWords();
  const working = useApp((state) => state.progress !== null);
  const armed = useElapsed(DOUBLE_TAP_MS) || afterPicker;
  return (
    <Sheet title={title} onClose={() => !working && onClose()}>
      <Text>{text}</Text>
      {children}
      <LongTask />
      <Grid cell={200}>
        <Button testID="cancel" label={t('common.cancel')} disabled={working} onPress={onClose} />
        <TaskButton
          testID="confirm"
          kind={harmless ? 'primary' : 'danger'}
          once
          disabled={!armed}
          icon={icon}
          label={confirm}
          action={action}
          onDone={(value) => {
            onClose();
            onDone?.(value);
          }}
        />
      </Grid>
    </Sheet>
  );
}

/** A button that asks before it acts. */
export function ConfirmButton({
  label,
  testID,
  disabled,
  ...question
}: Question & { label: string; testID: string; disabled?: boolean }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        testID={testID}
        icon={question.icon}
        label={label}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && <ConfirmSheet {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
