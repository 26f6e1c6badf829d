import { StyleSheet, type TextStyle } from 'react-native';

/**
 * For a style that depends on a few tokens. Each combination is made once, so React can tell that it has not
 * changed, and a browser gets classes in place of inline styles.
 */
export function variants<Tokens extends (string | number | boolean | undefined)[], Style extends TextStyle>(
  styleOf: (...tokens: Tokens) => Style,
): (...tokens: Tokens) => Style {
  const made = new Map<string, Style>();
  return (...tokens) => {
    const key = tokens.join();
    let style = made.get(key);
    if (!style) {
      style = StyleSheet.create({ style: styleOf(...tokens) }).style;
      made.set(key, style);
    }
    return style;
  };
}
