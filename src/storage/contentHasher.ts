/** Returns the SHA-256 of `bytes` in lower-case hexadecimal. */
export type ContentHasher = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
