import { i18n } from '@lingui/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, space } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

interface Props {
  label: string;
  checked: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** A checkbox that leads its row, and leaves the rest of the row free to open the person. */
export function SelectBox({ label, checked, onPress, children }: Props): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={checked} label={label} onPress={onPress} style={styles.box}>
      <Inline gap="md">
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={24}
          colour={checked ? colours.hero : colours.muted}
        />
        {children}
      </Inline>
    </Touchable>
  );
}

export function SelectAll({
  count,
  checked,
  onChange,
}: {
  count: number;
  checked: boolean;
  onChange: (checked: boolean) => void;
}): ReactElement {
  const label = i18n._('Select all ({count})', { count: formatNumber(count) });
  return (
    <Inline style={styles.aboveCards}>
      <SelectBox label={label} checked={checked} onPress={() => onChange(!checked)}>
        <Text weight="semibold">{label}</Text>
      </SelectBox>
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', marginStart: -space.sm, paddingStart: space.sm },
  aboveCards: { paddingStart: space.gutter, marginVertical: -space.sm },
});
