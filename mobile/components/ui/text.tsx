import type { Language } from '@workforce/core/organisation';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { fontFamily } from '@/constants/fonts';
import { colours, type FontSize, fontSizes, type FontWeight, maxTextScales } from '@/constants/theme';
import { alignToStart } from '@/device/direction';
import { currentLanguage } from '@/locales/language';
import { variants } from './variants';

interface Props extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  colour?: string;
  centred?: boolean;
}

export function typeStyle(size: FontSize, weight: FontWeight, language = currentLanguage()): TextStyle {
  return {
    fontFamily: fontFamily(language, weight),
    fontSize: fontSizes[size],
    writingDirection: language === 'ar' ? 'rtl' : 'ltr',
  };
}

const textStyle = variants(
  (language: Language, size: FontSize, weight: FontWeight, colour: string, centred?: boolean): TextStyle => ({
    ...typeStyle(size, weight, language),
    ...(centred ? { textAlign: 'center' } : alignToStart),
    color: colour,
    lineHeight: Math.round(fontSizes[size] * (language === 'ar' ? 1.55 : 1.35)),
  }),
);

export function Text({
  size = 'body',
  weight = 'regular',
  colour = colours.text,
  centred,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScales[size]}
      {...rest}
      style={[textStyle(currentLanguage(), size, weight, colour, centred), style]}
    />
  );
}

export function Caption(props: Props): ReactElement {
  return <Text size="caption" colour={colours.muted} {...props} />;
}

export function Heading(props: Props): ReactElement {
  return <Text role="heading" weight="semibold" colour={colours.body} {...props} />;
}
