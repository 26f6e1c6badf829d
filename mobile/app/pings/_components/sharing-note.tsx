import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { colours } from '@/constants/theme';
import { useClockState } from '@/hooks/api/attendance';

export function SharingNote(): ReactElement | null {
  if (useClockState().clock.status !== 'in') return null;
  return (
    <Inline>
      <Icon name="location-outline" size={16} colour={colours.muted} />
      <Stack grow>
        <Caption>
          {i18n._('Your supervisors see your location while you are clocked in and this app is open.')}
        </Caption>
      </Stack>
    </Inline>
  );
}
