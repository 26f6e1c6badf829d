import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { OtherRequestSheet } from './_components/other-request-sheet';
import { OwnRequestList } from './_components/own-request-list';
import { useOwnRequests } from './use-own-requests';

export function RequestsScreen(): ReactElement {
  const { requests, ...read } = useOwnRequests();
  return (
    <OwnRequestList
      title={i18n._('Requests')}
      read={read}
      items={requests}
      Form={OtherRequestSheet}
      empty={{
        icon: 'paper-plane-outline',
        title: i18n._('No requests yet'),
        detail: i18n._('To correct a punch, open its day in Attendance. Ask for anything else here.'),
      }}
    />
  );
}
