import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export type Fact = [label: string, value: ReactNode];

/** Facts with no value are left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Stack component="dl" gap="xs" m={0}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value], index) => (
          <div key={index}>
            <Text component="dt" size="xs" c="dimmed">
              {label}
            </Text>
            <Text component="dd" m={0} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
              <bdi>{value}</bdi>
            </Text>
          </div>
        ))}
    </Stack>
  );
}
