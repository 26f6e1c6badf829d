import { WEEKDAYS } from '@workforce/core/rota';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldFrame, type FieldProps, useField } from '@/components/form/field';
import { Icon } from '@/components/ui/icon';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, radii, tones } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { formatWeekday } from '@/utils/format';
import { CellRow } from './calendar';

export function WeekdaysField<Values extends FieldValues>(props: FieldProps<Values, number[]>): ReactElement {
  const { weekStart } = useConfig().org;
  const { value, onChange, frame } = useField(props);
  const cells = WEEKDAYS.map((column) => {
    const weekday = (weekStart + column) % 7;
    const checked = value.includes(weekday);
    const colour = checked ? colours.onDark : colours.body;
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={checked}
        label={formatWeekday(weekday)}
        onPress={() => onChange(checked ? value.filter((other) => other !== weekday) : [...value, weekday])}
        style={[styles.day, checked && styles.checked]}
      >
        <Caption weight="semibold" colour={colour} maxFontSizeMultiplier={1.15}>
          {formatWeekday(weekday)}
        </Caption>
        {checked && <Icon name="moon" size={12} colour={colour} />}
      </Touchable>
    );
  });
  return (
    <FieldFrame {...frame}>
      <CellRow cells={cells} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    marginHorizontal: 1,
    borderRadius: radii.field,
    backgroundColor: tones.neutral.fill,
  },
  checked: { backgroundColor: colours.navy },
});
