import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { fontFamily } from '@/constants/fonts';
import { colours, type FontSize, fontSizes, type FontWeight, maxTextScales } from '@/constants/theme';
import { alignToStart } from '@/device/direction';
import { currentLanguage, isRightToLeft } from '@/locales/language';

interface Props extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  colour?: string;
  centred?: boolean;
}

export function typeStyle(size: FontSize, weight: FontWeight): TextStyle {
  return {
    fontFamily: fontFamily(currentLanguage(), weight),
    fontSize: fontSizes[size],
    writingDirection: isRightToLeft() ? 'rtl' : 'ltr',
  };
}

export function Text({
  size = 'body',
  weight = 'regular',
  colour = colours.text,
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const lineHeight = Math.round(fontSizes[size] * (isRightToLeft() ? 1.55 : 1.35));
  const alignment: TextStyle = centred ? { textAlign: 'center' } : alignToStart;
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScales[size]}
      {...rest}
      style={[typeStyle(size, weight), alignment, { color: colour, lineHeight }, style]}
    />
  );
}

export function Caption(props: Props): ReactElement {
  return <Text size="caption" colour={colours.muted} {...props} />;
}

export function Heading(props: Props): ReactElement {
  return <Text role="heading" weight="semibold" colour={colours.body} {...props} />;
}
