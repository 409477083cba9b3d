const IDENTITY_VARIANTS = ['blue', 'violet', 'green', 'amber', 'red'];

/** Returns the stable colour variant of a user or project `id`. */
export const getColorVariant = id => {
  const checksum = [...id].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return IDENTITY_VARIANTS[checksum % IDENTITY_VARIANTS.length];
};
