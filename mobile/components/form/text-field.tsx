import { i18n } from '@lingui/core';
import { LIMITS } from '@workforce/core/limits';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { typeStyle } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, maxTextScales, space } from '@/constants/theme';
import { isRightToLeft } from '@/locales/language';
import { FieldFrame, type FieldProps, fieldStyles, useField } from './field';

/** For what is typed letter for letter: an address, a username or a password. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function Input({
  label,
  invalid,
  secureTextEntry,
  ...input
}: TextInputProps & { label: string; invalid?: boolean }): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const [focused, setFocused] = useState(false);
  return (
    <Inline style={[fieldStyles.box, focused && styles.focused, invalid && fieldStyles.invalid]}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.muted}
        maxLength={input.multiline ? LIMITS.noteLength : LIMITS.nameLength}
        secureTextEntry={secureTextEntry && !revealed}
        maxFontSizeMultiplier={maxTextScales.lead}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
        style={[
          typeStyle('lead', 'regular'),
          styles.input,
          // Unlike text, an input does not swap these two under a right-to-left layout.
          { textAlign: isRightToLeft() ? 'right' : 'left' },
          input.multiline && styles.multiline,
          input.inputMode === 'url' && styles.leftToRight,
        ]}
      />
      {secureTextEntry && (
        <Touchable
          label={revealed ? i18n._('Hide password') : i18n._('Show password')}
          onPress={() => setRevealed(!revealed)}
          style={styles.reveal}
        >
          <Icon name={revealed ? 'eye-off-outline' : 'eye-outline'} colour={colours.muted} />
        </Touchable>
      )}
    </Inline>
  );
}

export function TextField<Values extends FieldValues>(
  props: FieldProps<Values, string> & { input?: TextInputProps },
): ReactElement {
  const { value, onChange, frame } = useField(props);
  return (
    <FieldFrame {...frame}>
      <Input
        label={frame.label}
        invalid={!!frame.error}
        value={value ?? ''}
        onChangeText={onChange}
        {...props.input}
      />
    </FieldFrame>
  );
}

export const PASSWORD_INPUT = {
  ...VERBATIM,
  secureTextEntry: true,
  maxLength: LIMITS.maxPasswordLength,
} as const;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colours.action },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  reveal: { alignItems: 'center', marginEnd: -space.sm },
});
