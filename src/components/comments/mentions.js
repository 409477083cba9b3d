/** @typedef {import('@api/generated/schema').Mention} Mention */

// An at sign that follows one of these is part of an e-mail address.
const ADDRESS_CHARACTER_PATTERN = /[\w.+-]/;
const AT_SIGNS = ['@', '＠'];

const escapePattern = text => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** "@Li" does not match "@Lin"; a Chinese name needs no space after it. */
const buildNamePattern = name =>
  `@${escapePattern(name)}${/\w$/.test(name) ? '\\b' : ''}`;

/**
 * Splits `text` into `{text, isMention}` segments.
 * @param {Mention[]} mentions
 */
export const splitByMentions = (text, mentions) => {
  if (mentions.length === 0) {
    return [{text, isMention: false}];
  }
  // The longest name goes first, so that "Li Na" is not matched as "Li".
  const patterns = mentions
    .map(({name}) => name)
    .sort((first, second) => second.length - first.length)
    .map(buildNamePattern);
  return text
    .split(new RegExp(`(${patterns.join('|')})`))
    .map((segment, index) => ({text: segment, isMention: index % 2 === 1}))
    .filter(segment => segment.text !== '');
};

/** Returns the `mentions` whose "@name" is still in `text`. */
export const filterPresentMentions = (text, mentions) => {
  const segments = splitByMentions(text, mentions);
  return mentions.filter(({name}) =>
    segments.some(segment => segment.text === `@${name}`),
  );
};

/** Returns the index of an at sign that the user has just typed, or null. */
export const findTypedAtSign = (previousText, text) => {
  if (text.length !== previousText.length + 1) {
    return null;
  }
  const index = text
    .split('')
    .findIndex((unit, unitIndex) => unit !== previousText[unitIndex]);
  const startsMention =
    AT_SIGNS.includes(text[index]) &&
    !ADDRESS_CHARACTER_PATTERN.test(text[index - 1] ?? '');
  return startsMention ? index : null;
};

/** Replaces the `{start, end}` range of the draft's text with a mention. */
export const insertMention = ({text, mentions}, {start, end}, {id, name}) => {
  const prefix = text.slice(0, start).replace(/\S$/, '$& ');
  return {
    text: `${prefix}@${name} ${text.slice(end).replace(/^ /, '')}`,
    mentions: [...mentions.filter(mention => mention.id !== id), {id, name}],
  };
};
