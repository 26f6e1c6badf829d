import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { MINUTE_MS } from '@workforce/core/dates';
import type { ReactNode } from 'react';
import { call } from '../api/client';
import { problemText } from '../api/problem-text';
import { Icon } from './icon';
import { Notice } from './notice';

export function saveFile(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

/** A plain link cannot carry the access token. The file is saved only once all of it has arrived. */
export function Download({
  url,
  name,
  children,
}: {
  url: string;
  name: string;
  children: string;
}): ReactNode {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => saveFile(name, await (await call('GET', url)).blob()),
  });
  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon name="download-outline" />}
        loading={isPending}
        onClick={() => mutate()}
      >
        {children}
      </Button>
      {error && <Notice tone="bad">{problemText(error)}</Notice>}
    </>
  );
}
