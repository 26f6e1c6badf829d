import { i18n } from '@lingui/core';
import { Button, Group, Loader } from '@mantine/core';
import type { ReactNode } from 'react';
import { problemText } from '../api/problem-text';
import { formatNumber } from '../locales/format';
import { Notice } from './notice';

export interface Reading<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** How far a read of the whole organisation has come. */
  peopleSoFar?: number;
}

/** What was read stays on screen when reading it again fails. */
export function Loaded<Data>({
  read,
  children,
}: {
  read: Reading<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return (
    <>
      {read.error && (
        <Notice tone="bad">
          <Group justify="space-between">
            {problemText(read.error)}
            <Button variant="default" onClick={() => read.refetch()}>
              {i18n._('Try again')}
            </Button>
          </Group>
        </Notice>
      )}
      {read.data !== undefined && children(read.data)}
      {read.data === undefined && !read.error && (
        <Group role="status" justify="center" p="xl">
          <Loader size="sm" />
          {read.peopleSoFar
            ? i18n._('People counted so far: {count}', { count: formatNumber(read.peopleSoFar) })
            : i18n._('Loading…')}
        </Group>
      )}
    </>
  );
}
