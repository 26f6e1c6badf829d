import { i18n } from '@lingui/core';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { problemText } from '@/utils/problem-text';

/** Resolves to what went wrong, in words, or to nothing when it worked. */
export type Attempt<Input = void> = (input: Input) => Promise<string | null | undefined | void>;

export interface Action {
  run: () => void;
  busy: boolean;
  problem: string | null;
}

/** Runs one attempt at a time, however fast the taps, and keeps its problem to show. A throw is a failed save. */
export function useAction(attempt: Attempt): Action {
  const running = useRef(false);
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false, problem: null });
  async function run(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, problem: null });
    const problem = await attempt().catch(() => problemText('phone_storage'));
    running.current = false;
    setState({ busy: false, problem: problem ?? null });
  }
  return { ...state, run: () => void run() };
}

export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: Attempt<Values>,
): Action {
  return useAction(async () => {
    let problem: Awaited<ReturnType<Attempt>> = null;
    await form.handleSubmit(async (values) => (problem = await onSubmit(values)))();
    return problem;
  });
}

const FIELDS_ALWAYS_IN_VIEW = 2;

/** Stands by a long form's button, which would seem dead while the error is scrolled out of view. */
export function ErrorsAbove<Values extends FieldValues>({
  form,
}: {
  form: UseFormReturn<Values>;
}): ReactElement | null {
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  if (Object.values(form.getValues()).flat().length <= FIELDS_ALWAYS_IN_VIEW) return null;
  return <Notice tone="bad" title={i18n._('Check the fields marked above.')} />;
}

type ActionButtonProps = Omit<Parameters<typeof Button>[0], 'onPress' | 'busy'> & { action: Action };

export function ActionButton({ action, ...button }: ActionButtonProps): ReactElement {
  return (
    <>
      {action.problem && <Notice tone="bad" title={action.problem} />}
      <Button {...button} busy={action.busy} onPress={action.run} />
    </>
  );
}
