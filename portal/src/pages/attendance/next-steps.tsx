import { i18n } from '@lingui/core';
import { Anchor, List, Paper, Text, Title } from '@mantine/core';
import type { SetupProgress, SetupStep } from '@workforce/core/timesheet';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reads';
import { isolate } from '../../locales/format';

export function NextSteps(): ReactNode {
  const remaining = useRead<SetupProgress>('/admin/setup').data?.remaining ?? [];
  if (remaining.length === 0) return null;
  const steps: Record<SetupStep, [action: string, why: string]> = {
    sites: [i18n._('Add a site'), i18n._('Each punch is checked against the nearest one.')],
    people: [
      i18n._('Add or import people'),
      i18n._('They sign in on their phones with this address: {address}', {
        address: isolate(location.origin),
      }),
    ],
    shifts: [i18n._('Add a shift'), i18n._('Its hours decide lateness and overtime.')],
    schedule: [i18n._('Assign the schedule'), i18n._('Until then, nobody counts as late or absent.')],
  };
  return (
    <Paper component="section" withBorder p="md">
      <Title order={2}>{i18n._('Set up next')}</Title>
      <List type="ordered" mt="xs" spacing="sm">
        {remaining.map((step) => (
          <List.Item key={step}>
            <Anchor href={`#${step}`} fw={600}>
              {steps[step][0]}
            </Anchor>
            <Text component="span" display="block" size="sm" c="dimmed">
              {steps[step][1]}
            </Text>
          </List.Item>
        ))}
      </List>
    </Paper>
  );
}
