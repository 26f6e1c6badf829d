import type { ReactElement } from 'react';
import { colours } from '@/constants/theme';
import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { Touchable } from './touchable';

interface Props extends Omit<RowProps, 'onPress' | 'trailing'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ checked, onChange, ...row }: Props): ReactElement {
  const box = (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      colour={checked ? colours.hero : colours.muted}
    />
  );
  return (
    <Touchable role="checkbox" aria-checked={checked} label={row.title} onPress={() => onChange(!checked)}>
      <Row {...row} trailing={box} />
    </Touchable>
  );
}
