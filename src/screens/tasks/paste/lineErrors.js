import {t} from 'i18next';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {countCharacters} from '@utils/text';

export const getTitleError = title => {
  const length = countCharacters(title);
  if (length > MAX_NAME_LENGTH) {
    return t('validation.tooLong', {maxLength: MAX_NAME_LENGTH});
  }
  return length === 0 ? t('tasks.editor.titleRequired') : undefined;
};

/** Returns a message if there are too many `titles` or one is invalid. */
export const getListError = (titles, maxCount) => {
  if (titles.length > maxCount) {
    return t('tasks.paste.tooManyLines', {lineCount: titles.length, maxCount});
  }
  const invalidIndex = titles.findIndex(getTitleError);
  if (invalidIndex === -1) {
    return undefined;
  }
  return t('tasks.paste.invalidLine', {
    number: invalidIndex + 1,
    error: getTitleError(titles[invalidIndex]),
  });
};
