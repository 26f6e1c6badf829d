import { i18n } from '@lingui/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { utcDateOf, utcTimeOf } from '@workforce/core/dates';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { formatLocale } from '@/locales/language';
import type { MomentInputProps } from './moment-input-types';

/** The picker runs in UTC, so the phone's zone and its clock changes never shift what was chosen. */
export function MomentInput({
  mode,
  label,
  value,
  suggestion,
  onChange,
  children,
}: MomentInputProps): ReactElement {
  const [spinning, setSpinning] = useState<Date | null>(null);
  const shown = value || suggestion;
  const initial = new Date(mode === 'date' ? `${shown}T12:00:00Z` : `2000-01-01T${shown}:00Z`);
  const picker = { mode, timeZoneName: 'UTC' };

  function choose(chosen: Date): void {
    setSpinning(null);
    onChange((mode === 'date' ? utcDateOf : utcTimeOf)(chosen.getTime()));
  }

  function open(): void {
    if (Platform.OS === 'ios') return setSpinning(initial);
    DateTimePickerAndroid.open({
      ...picker,
      value: initial,
      is24Hour: true,
      onValueChange: (_, chosen) => choose(chosen),
    });
  }

  return (
    <>
      <Touchable label={label} accessibilityValue={{ text: value }} onPress={open}>
        {children}
      </Touchable>
      {spinning && (
        <Sheet title={label} onClose={() => setSpinning(null)}>
          <DateTimePicker
            {...picker}
            value={spinning}
            display="spinner"
            themeVariant="light"
            locale={formatLocale()}
            onValueChange={(_, chosen) => setSpinning(chosen)}
          />
          <Button label={i18n._('Done')} onPress={() => choose(spinning)} />
        </Sheet>
      )}
    </>
  );
}
