const HAN_CHARACTER_PATTERN = /[\u3400-\u9fff\u{20000}-\u{3134f}]/gu;

/** Counts Unicode code points after trimming, as the server does. */
export const countCharacters = text => [...text.trim()].length;

/** Returns two initials, or the last two characters of a Chinese name. */
export const getInitials = name => {
  const hanCharacters = name.match(HAN_CHARACTER_PATTERN);
  if (hanCharacters) {
    return hanCharacters.slice(-2).join('');
  }
  const words = name.split(/[\s._-]+/).filter(Boolean);
  const characters =
    words.length > 1
      ? [[...words[0]][0], [...words.at(-1)][0]]
      : [...name.trim()].slice(0, 2);
  return characters.join('').toUpperCase();
};

export const matchesQuery = (text, query) =>
  text.toLowerCase().includes(query.trim().toLowerCase());

/** Joins the `details` of a caption, omitting falsy ones. */
export const joinDetails = details => details.filter(Boolean).join(' · ');

/** Converts the full-width forms of a Chinese keyboard to ASCII, and trims. */
export const normalizeFullWidth = text =>
  text.normalize('NFKC').replaceAll('。', '.').trim();

/** Also converts the Unicode minus sign. */
export const normalizeNumberText = text =>
  normalizeFullWidth(text).replaceAll('−', '-');
