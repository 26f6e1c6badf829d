function arabicForm(count: number): Intl.LDMLPluralRule {
  if (!Number.isInteger(count)) return 'other';
  const lastTwo = count % 100;
  if (lastTwo >= 11) return 'many';
  if (lastTwo >= 3) return 'few';
  return (['zero', 'one', 'two'] as const)[count] ?? 'other';
}

/** Hermes has no `Intl.PluralRules`, and Lingui needs one. This knows the app's two languages. */
export class PluralRules {
  private readonly isArabic: boolean;

  constructor(locales: string | string[]) {
    this.isArabic = String(locales).startsWith('ar');
  }

  select(count: number): Intl.LDMLPluralRule {
    const size = Math.abs(count);
    if (this.isArabic) return arabicForm(size);
    return size === 1 ? 'one' : 'other';
  }
}
