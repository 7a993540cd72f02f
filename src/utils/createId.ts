import { customAlphabet } from 'nanoid/non-secure';

const ID_LENGTH = 20;

/** Returns a record id. It is lower-case, so it stays unique on a case-insensitive file system. */
export const createId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  ID_LENGTH,
);
