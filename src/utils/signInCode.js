export const CODE_LENGTH = 6;

/**
 * The digits of the code field's `text`. Digits that are typed, pasted or autofilled after `refusedCode` start a
 * new code, since the field is full.
 */
export function parseCode(text, refusedCode = '') {
  const digits = text.replace(/\D/g, '');
  const isAppended = digits.length > CODE_LENGTH && digits.startsWith(refusedCode);
  return digits.slice(isAppended ? refusedCode.length : 0).slice(0, CODE_LENGTH);
}
