import { i18n } from '@lingui/core';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { I18nManager, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { CheckRow } from '@/components/ui/check-row';
import { type Option, Segmented } from '@/components/ui/choices';
import { Icon } from '@/components/ui/icon';
import { useCoverSheet } from '@/components/ui/sheet';
import { Text, typeStyle } from '@/components/ui/text';
import { colours, maxTextScales, radii, space } from '@/constants/theme';
import { alignToStart } from '@/device/direction';
import { FieldFrame, type FieldProps, fieldStyles, useField } from './field';
import { Input } from './text-field';

const SEARCH_FROM_OPTIONS = 12;

// On a right-to-left phone the library reverses its row, which undoes the mirroring.
const CHEVRON = {
  [I18nManager.isRTL ? 'renderLeftIcon' : 'renderRightIcon']: () => (
    <Icon name="chevron-down" size={18} colour={colours.muted} />
  ),
};

type ChoiceProps<Values extends FieldValues> = FieldProps<Values, string> & { options: Option[] };

/** One of many, from a dropdown. */
export function SelectField<Values extends FieldValues>(props: ChoiceProps<Values>): ReactElement {
  const { value, onChange, frame } = useField(props);
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  useCoverSheet(isOpen);
  const type = { ...typeStyle('lead', 'regular'), ...alignToStart, ...styles.value };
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
        renderInputSearch={(onSearch) => (
          <View style={styles.search}>
            <Input
              label={i18n._('Search')}
              placeholder={i18n._('Search')}
              value={search}
              onChangeText={onSearch}
            />
          </View>
        )}
        onChangeText={setSearch}
        flatListProps={{
          accessibilityLabel: frame.label,
          ListEmptyComponent: (
            <Text colour={colours.muted} style={styles.option}>
              {i18n._('Nothing to choose from')}
            </Text>
          ),
        }}
        autoScroll={false}
        activeColor={colours.tint}
        backgroundColor={colours.scrim}
        style={[fieldStyles.box, !!frame.error && fieldStyles.invalid]}
        containerStyle={styles.menu}
        placeholderStyle={[type, { color: colours.muted }]}
        selectedTextStyle={[type, { color: colours.text }]}
        selectedTextProps={{ maxFontSizeMultiplier: maxTextScales.lead }}
        {...CHEVRON}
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
  // Only the row of text opens the menu, so it fills the box.
  value: { paddingVertical: space.gutter },
  search: { padding: space.sm },
  menu: { borderRadius: radii.card, overflow: 'hidden' },
  option: { padding: space.gutter },
});
