import { Button } from '@mantine/core';
import { colours } from '@workforce/core/tokens';
import type { ComponentProps, ReactNode } from 'react';
import { isArabic, switchLanguage } from '../locales/language';

export function HeaderButton(
  props: Pick<ComponentProps<'button'>, 'onClick' | 'lang' | 'children'>,
): ReactNode {
  return <Button color={colours.raisedOnDark} px="sm" {...props} />;
}

/** In the other language, so that someone who cannot read this one finds it. */
export function LanguageButton(): ReactNode {
  return (
    <HeaderButton lang={isArabic() ? 'en' : 'ar'} onClick={switchLanguage}>
      {isArabic() ? 'English' : 'العربية'}
    </HeaderButton>
  );
}
