export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/**
 * Returns the digits for the code boxes after the input changes to `text`.
 * Typing after a complete `previousCode` starts a new code, and a complete code
 * in pasted text replaces whatever was typed.
 */
export const parseCodeInput = (text, previousCode) => {
  const normalizedText = text.normalize('NFKC');
  const isAppended = normalizedText.startsWith(previousCode);
  const addedText = isAppended
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const addedDigits =
    addedText.match(COMPLETE_CODE_PATTERN)?.[0] ?? addedText.replace(/\D/g, '');
  const extendsCode =
    isAppended && previousCode.length + addedDigits.length <= CODE_LENGTH;
  return extendsCode
    ? previousCode + addedDigits
    : addedDigits.slice(0, CODE_LENGTH);
};
