import { i18n } from '@lingui/core';
import { Drawer, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  wide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Rendered only while it is open, so that it starts afresh each time. */
export function Panel({ title, wide, onClose, children }: PanelProps): ReactNode {
  return (
    <Drawer
      opened
      position="right"
      size={wide ? 920 : 520}
      title={<bdi>{title}</bdi>}
      onClose={onClose}
      closeButtonProps={{ 'aria-label': i18n._('Close'), size: 44 }}
    >
      <Stack>{children}</Stack>
    </Drawer>
  );
}
