import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import type { MomentInputProps } from './moment-input-types';

const overlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own input lies unseen over the field, and opens its picker on a click. */
export function MomentInput({ mode, label, value, onChange, children }: MomentInputProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        style={overlay}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </View>
  );
}
