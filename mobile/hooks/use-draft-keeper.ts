import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { AppState } from 'react-native';
import { problemText } from '@/utils/problem-text';

export interface DraftKeeper {
  /** Resolves to whether the draft is on disk. */
  keep: () => Promise<boolean>;
  /** As `keep`, but a form that nobody touched leaves no draft. */
  keepChanges: () => Promise<boolean>;
  problem: string | null;
}

/** Saves a form when asked, and whenever the app leaves the foreground, where the system may end it. */
export function useDraftKeeper<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<void>,
): DraftKeeper {
  const { isDirty } = useFormState({ control: form.control });
  const [problem, setProblem] = useState<string | null>(null);
  const wasKept = useRef(false);

  async function keep(): Promise<boolean> {
    wasKept.current = true;
    try {
      await save(form.getValues());
      setProblem(null);
      return true;
    } catch {
      setProblem(problemText('phone_storage'));
      return false;
    }
  }
  const keepChanges = async (): Promise<boolean> => (isDirty || wasKept.current ? keep() : true);

  const onLeaving = useEffectEvent(keepChanges);
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => state !== 'active' && void onLeaving());
    return () => appState.remove();
  }, []);
  return { keep, keepChanges, problem };
}
