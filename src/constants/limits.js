/** Text limits in Unicode code points. The server enforces the same values. */
export const MAX_NAME_LENGTH = 100;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_DESCRIPTION_LENGTH = 10000;
