import { i18n } from '@lingui/core';
import { type ComponentType, type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import type { ScreenProps } from '@/components/ui/screen';
import type { EmptyStateProps } from '@/components/ui/states';
import { Heading } from '@/components/ui/text';
import type { OwnRequest } from '../use-own-requests';
import { OwnRequestSheet } from './own-request-sheet';
import { RequestRow } from './request-row';

interface Props extends ScreenProps {
  /** Requests, and the headings between them. */
  items: readonly (OwnRequest | string)[];
  empty: EmptyStateProps;
  /** The sheet behind "New request". Without one there is no button. */
  Form?: ComponentType<{ onClose: () => void }>;
}

export function OwnRequestList({ Form, ...list }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const [openedId, setOpenedId] = useState<string | null>(null);
  // Looked up on each render, so that an open timeline follows the decisions.
  const opened = list.items.filter((item) => typeof item !== 'string').find(({ id }) => id === openedId);
  return (
    <>
      <ListScreen
        {...list}
        back
        keyOf={(item) => (typeof item === 'string' ? item : item.id)}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <Heading>{item}</Heading>
          ) : (
            <Card>
              <RequestRow request={item} onPress={() => setOpenedId(item.id)} />
            </Card>
          )
        }
        footer={Form && <Button icon="add" label={i18n._('New request')} onPress={() => setAsking(true)} />}
      />
      {opened && <OwnRequestSheet request={opened} onClose={() => setOpenedId(null)} />}
      {asking && Form && <Form onClose={() => setAsking(false)} />}
    </>
  );
}
