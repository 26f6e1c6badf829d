import { i18n } from '@lingui/core';
import { skipFor } from '@workforce/core/crew';
import { LIMITS } from '@workforce/core/limits';
import { PUNCH_KINDS, type PunchKind } from '@workforce/core/punch';
import { type ReactElement, useRef, useState } from 'react';
import { useAction } from '@/components/form/submit';
import { CaptureNotice } from '@/components/location/capture-notice';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { newId } from '@/device/ids';
import { useEnqueue } from '@/hooks/api/writes';
import { type CaptureProblem, useCapture } from '@/hooks/use-capture';
import { formatNumber } from '@/utils/format';
import { crewPunchTitle, crewPunchWrite } from '../crew-write';
import type { Member } from '../use-crew';

interface Props {
  chosen: Member[];
  onClear: () => void;
  onPunched: (itemId: string) => void;
}

/** Clocks the chosen people in or out at the supervisor's own location, as one write. */
export function PunchBar({ chosen, onClear, onPunched }: Props): ReactElement {
  const capture = useCapture();
  const enqueue = useEnqueue();
  const [captureProblem, setCaptureProblem] = useState<CaptureProblem | null>(null);
  const [working, setWorking] = useState<PunchKind | null>(null);
  const asked = useRef<PunchKind>('in');
  const source = chosen.length === 1 ? 'supervisor' : 'bulk';

  const action = useAction(async () => {
    const kind = asked.current;
    setWorking(kind);
    setCaptureProblem(null);
    if (chosen.length > LIMITS.peoplePerCall) {
      return i18n._('Select at most {count} people at a time.', {
        count: formatNumber(LIMITS.peoplePerCall),
      });
    }
    const taken = await capture();
    if (taken.problem) return setCaptureProblem(taken.problem);
    const id = newId();
    await enqueue(crewPunchWrite, {
      payload: { id, kind, source, userIds: chosen.map((member) => member.id), ...taken.capture },
      local: {
        people: chosen.map((member) => ({
          id: member.id,
          name: member.name,
          skip: skipFor(kind, member.clock),
        })),
      },
    });
    return onPunched(id);
  });

  function punch(kind: PunchKind): void {
    asked.current = kind;
    action.run();
  }

  return (
    <>
      {captureProblem && <CaptureNotice problem={captureProblem} onRetry={action.run} />}
      {action.problem && <Notice tone="bad" title={action.problem} />}
      <Inline spread>
        <Text weight="semibold">{i18n._('Selected: {count}', { count: formatNumber(chosen.length) })}</Text>
        <Button
          compact
          variant="secondary"
          label={i18n._('Clear selection')}
          disabled={action.busy}
          onPress={onClear}
        />
      </Inline>
      <SideBySide>
        {PUNCH_KINDS.map((kind) => (
          <Button
            key={kind}
            icon={kind === 'in' ? 'log-in-outline' : 'log-out-outline'}
            label={crewPunchTitle({ kind, source })}
            busy={action.busy && working === kind}
            disabled={action.busy}
            onPress={() => punch(kind)}
          />
        ))}
      </SideBySide>
    </>
  );
}
