import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  about?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, about, actions, children }: PageProps): ReactNode {
  useDocumentTitle(title);
  return (
    <Stack maw={1240} mx="auto">
      <Group justify="space-between" align="start">
        <div>
          <Title>{title}</Title>
          <Text size="sm" c="dimmed" maw={640}>
            {about}
          </Text>
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
