import { i18n } from '@lingui/core';
import { Button, Group, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { RefusedCall } from '../api/client';
import { problemText } from '../api/problem-text';
import { readAgain } from '../api/reads';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import type { Field } from './field';
import { Fields, problemsIn } from './fields';

export interface FormProps<Values> {
  initial: Values;
  fields: Field<Values>[];
  action?: string;
  /** `attemptId` stays the same until the server answers, so that retrying a lost reply saves nothing twice. */
  submit: (values: Values, attemptId: string) => Promise<unknown>;
  /** Shown after a save, where the form stays on screen. */
  savedText?: string;
  onSaved?: () => void;
  onDirtyChange?: (dirty: boolean) => void;
  otherActions?: ReactNode;
}

export function Form<Values extends object>(props: FormProps<Values>): ReactNode {
  const { initial, fields, action, submit, savedText, onSaved, onDirtyChange, otherActions } = props;
  const element = useRef<HTMLFormElement>(null);
  const [attemptId, setAttemptId] = useState(() => crypto.randomUUID());
  const form = useForm({
    initialValues: initial as Record<string, unknown>,
    validate: (values) => problemsIn(fields, values as Values),
  });
  const showFirstProblem = (): void =>
    void requestAnimationFrame(() =>
      element.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus(),
    );
  const fieldAtFault = (error: Error): string | undefined =>
    fields.find(({ name }) => error instanceof RefusedCall && error.refusal.field?.split('.')[0] === name)
      ?.name;

  const saving = useMutation({
    mutationFn: (values: Values) => submit(values, attemptId),
    onSuccess() {
      setAttemptId(crypto.randomUUID());
      form.resetDirty();
      onSaved?.();
    },
    onError(error) {
      if (error instanceof RefusedCall && error.status < 500) setAttemptId(crypto.randomUUID());
      const name = fieldAtFault(error);
      if (name) form.setFieldError(name, problemText(error));
      showFirstProblem();
    },
    onSettled: readAgain,
  });

  const dirty = form.isDirty();
  useEffect(() => onDirtyChange?.(dirty), [dirty, onDirtyChange]);

  return (
    <form
      ref={element}
      noValidate
      onSubmit={(event) =>
        form.onSubmit((values) => saving.mutate(values as Values), showFirstProblem)(event)
      }
    >
      <Stack>
        <Fields
          fields={fields}
          values={form.values as Values}
          errors={form.errors}
          onChange={form.setFieldValue}
        />
        <Stack gap="xs" className="form-actions">
          {saving.error && !fieldAtFault(saving.error) && (
            <Notice tone="bad">{problemText(saving.error)}</Notice>
          )}
          {saving.isSuccess && !dirty && savedText && <Notice tone="good">{savedText}</Notice>}
          <Group justify="space-between">
            <Button type="submit" miw={140} loading={saving.isPending}>
              {action ?? i18n._('Save')}
            </Button>
            {otherActions}
          </Group>
        </Stack>
      </Stack>
    </form>
  );
}

interface FormPanelProps<Values> extends FormProps<Values> {
  title: string;
  onClose: () => void;
  /** Stands above the fields. */
  children?: ReactNode;
  /** Stands below the buttons. */
  footer?: ReactNode;
}

export function FormPanel<Values extends object>({
  title,
  onClose,
  children,
  footer,
  ...form
}: FormPanelProps<Values>): ReactNode {
  const [dirty, setDirty] = useState(false);
  function close(): void {
    if (!dirty || confirm(i18n._('Discard your changes?'))) onClose();
  }
  return (
    <Panel title={title} onClose={close}>
      {children}
      <Form onSaved={onClose} onDirtyChange={setDirty} {...form} />
      {footer}
    </Panel>
  );
}
