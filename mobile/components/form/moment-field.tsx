import { i18n } from '@lingui/core';
import { timeInZone } from '@workforce/core/zone';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colours } from '@/constants/theme';
import { MomentInput } from '@/device/moment-input';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';
import { formatClockTime, formatDate } from '@/utils/format';
import { FieldFrame, type FieldProps, fieldStyles, useField } from './field';

interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  hint?: string;
  error?: string;
  value: string;
  onChange: (value: string) => void;
  /** A phone's picker cannot choose nothing, so such a field gets a button that empties it. */
  optional?: boolean;
  /** Where the picker opens while the field is empty. The present, unless given. */
  suggestion?: string;
}

/** A date, `YYYY-MM-DD`, or a time, `HH:MM`, on the organisation's clock. Empty until chosen. */
export function MomentPicker({
  mode,
  value,
  onChange,
  optional,
  suggestion,
  ...frame
}: PickerProps): ReactElement {
  const today = useToday();
  const timeNow = timeInZone(useNow(), useConfig().org.timezone);
  const shown = value && (mode === 'date' ? formatDate(value, 'withYear') : formatClockTime(value));
  return (
    <FieldFrame {...frame}>
      <Inline>
        <Stack grow>
          <MomentInput
            mode={mode}
            label={frame.label}
            value={value}
            suggestion={suggestion || (mode === 'date' ? today : timeNow)}
            onChange={onChange}
          >
            <Inline style={[fieldStyles.box, !!frame.error && fieldStyles.invalid]}>
              <Icon
                name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
                size={18}
                colour={colours.muted}
              />
              <Text colour={shown ? colours.text : colours.muted} style={styles.value}>
                {shown || i18n._('Choose')}
              </Text>
            </Inline>
          </MomentInput>
        </Stack>
        {optional && !!value && (
          <IconButton
            icon="close"
            variant="secondary"
            label={i18n._('Clear {field}', { field: frame.label })}
            onPress={() => onChange('')}
          />
        )}
      </Inline>
    </FieldFrame>
  );
}

export function MomentField<Values extends FieldValues>(
  props: FieldProps<Values, string> & Pick<PickerProps, 'mode' | 'suggestion'>,
): ReactElement {
  const { value, onChange, frame } = useField(props);
  return (
    <MomentPicker
      mode={props.mode}
      value={value ?? ''}
      onChange={onChange}
      suggestion={props.suggestion}
      optional={!props.required}
      {...frame}
    />
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
