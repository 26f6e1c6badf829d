import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useOutboxItems } from '@/hooks/api/writes';
import { useNavigator } from '@/hooks/use-routes';
import { formatNumber } from '@/utils/format';
import { RejectedItem } from './item-row';

const SHOWN_ON_DASHBOARD = 3;

export function RejectedItems(): ReactElement {
  const navigator = useNavigator();
  const rejected = useOutboxItems().filter((item) => item.state === 'rejected');
  return (
    <>
      {rejected.slice(0, SHOWN_ON_DASHBOARD).map((item) => (
        <RejectedItem key={item.id} item={item} />
      ))}
      {rejected.length > SHOWN_ON_DASHBOARD && (
        <Button
          variant="danger"
          label={i18n._('See all rejected ({count})', { count: formatNumber(rejected.length) })}
          onPress={() => navigator.navigate('queue')}
        />
      )}
    </>
  );
}
