import { unlockDevice } from '@/device/unlock';
import { unlockProblemText } from '@/utils/problem-text';

/** The one gate before a sensitive action. Resolves to what went wrong, in words, or to null once unlocked. */
export async function unlockProblem(purpose: string): Promise<string | null> {
  const result = await unlockDevice(purpose);
  return result === 'unlocked' ? null : unlockProblemText(result);
}
