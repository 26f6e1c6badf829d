const ARABIC_ZERO = 0x0660;

/** Digits typed in Arabic or Persian script, as ASCII: `١٢٫٥` becomes `12.5`. */
export function asciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace(/٫/g, '.');
}

export function arabicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_ZERO + Number(digit)));
}

/** A username or e-mail address in the one form that is stored and compared. */
export const signInName = (typed: string): string => asciiDigits(typed.trim()).normalize('NFC').toLowerCase();
