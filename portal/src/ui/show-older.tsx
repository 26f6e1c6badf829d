import { i18n } from '@lingui/core';
import { Button } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

export function ShowOlder({ read }: { read: UseInfiniteQueryResult }): ReactNode {
  if (!read.hasNextPage) return null;
  return (
    <Button
      variant="default"
      mx="auto"
      loading={read.isFetchingNextPage}
      onClick={() => read.fetchNextPage()}
    >
      {i18n._('Show older')}
    </Button>
  );
}
