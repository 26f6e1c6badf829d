import { i18n } from '@lingui/core';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { tones } from '@workforce/core/tokens';
import type { ReactNode } from 'react';
import { send } from '../api/client';
import { problemText } from '../api/problem-text';
import { readAgain } from '../api/reads';
import { isolate } from '../locales/format';
import { Notice } from '../ui/notice';

export function DeleteButton({
  url,
  name,
  onDeleted,
}: {
  url: string;
  name: string;
  onDeleted: () => void;
}): ReactNode {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => send('DELETE', url),
    onSuccess: onDeleted,
    onSettled: readAgain,
  });
  const question = i18n._('Delete {name}? This cannot be undone.', { name: isolate(name) });
  return (
    <>
      <Button
        variant="subtle"
        color={tones.bad.text}
        loading={isPending}
        onClick={() => confirm(question) && mutate()}
      >
        {i18n._('Delete')}
      </Button>
      {error && <Notice tone="bad">{problemText(error)}</Notice>}
    </>
  );
}
