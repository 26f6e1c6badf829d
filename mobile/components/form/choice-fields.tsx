import { i18n } from '@lingui/core';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { CheckRow } from '@/components/ui/check-row';
import { type Option, Segmented } from '@/components/ui/choices';
import { Icon } from '@/components/ui/icon';
import { useCoverSheet } from '@/components/ui/sheet';
import { Text, typeStyle } from '@/components/ui/text';
import { colours, radii, space } from '@/constants/theme';
import { alignToStart } from '@/device/direction';
import { FieldFrame, type FieldProps, fieldStyles, useField } from './field';

const SEARCH_FROM_OPTIONS = 12;

type ChoiceProps<Values extends FieldValues> = FieldProps<Values, string> & { options: Option[] };

/** One of many, from a dropdown. */
export function SelectField<Values extends FieldValues>(props: ChoiceProps<Values>): ReactElement {
  const { value, onChange, frame } = useField(props);
  const [isOpen, setOpen] = useState(false);
  useCoverSheet(isOpen);
  const type = { ...typeStyle('lead', 'regular'), ...alignToStart };
  return (
    <FieldFrame {...frame}>
      <Dropdown
        accessibilityLabel={frame.label}
        mode="modal"
        data={props.options}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: Option) => onChange(option.value)}
        onFocus={() => setOpen(true)}
        onBlur={() => setOpen(false)}
        placeholder={i18n._('Choose')}
        search={props.options.length >= SEARCH_FROM_OPTIONS}
        searchPlaceholder={i18n._('Search')}
        autoScroll={false}
        activeColor={colours.tint}
        backgroundColor={colours.scrim}
        style={[fieldStyles.box, !!frame.error && fieldStyles.invalid]}
        containerStyle={styles.menu}
        inputSearchStyle={type}
        placeholderStyle={[type, { color: colours.muted }]}
        selectedTextStyle={[type, { color: colours.text }]}
        renderRightIcon={() => <Icon name="chevron-down" size={18} colour={colours.muted} />}
        renderItem={(option: Option) => (
          <Text size="lead" style={styles.option}>
            {option.label}
          </Text>
        )}
      />
    </FieldFrame>
  );
}

/** One of two to four, all in view. */
export function SegmentField<Values extends FieldValues>(props: ChoiceProps<Values>): ReactElement {
  const { value, onChange, frame } = useField(props);
  return (
    <FieldFrame {...frame}>
      <Segmented onLight options={props.options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function CheckField<Values extends FieldValues>(props: FieldProps<Values, boolean>): ReactElement {
  const { value, onChange, frame } = useField(props);
  return (
    <FieldFrame error={frame.error}>
      <CheckRow title={frame.label} detail={frame.hint} checked={!!value} onChange={onChange} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: radii.card, overflow: 'hidden' },
  option: { padding: space.gutter },
});
