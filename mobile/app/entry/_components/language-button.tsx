import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useController } from '@/hooks/auth/use-account';
import { currentLanguage, LANGUAGE_NAMES } from '@/locales/language';

export function LanguageButton(): ReactElement {
  const controller = useController();
  const other = currentLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Button
      compact
      variant="onDark"
      icon="language"
      label={LANGUAGE_NAMES[other]}
      onPress={() => void controller.switchLanguage(other)}
    />
  );
}
