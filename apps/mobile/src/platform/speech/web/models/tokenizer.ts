import tokenizer from 'llama-tokenizer-js';

/** Higher ids are control tokens that the tokenizer does not know. */
export const TEXT_TOKEN_COUNT = 32_000;

export function encodeText(text: string): number[] {
  return tokenizer.encode(text, false);
}

export function decodeTokens(tokens: number[]): string {
  return tokenizer.decode(tokens, false, false).trim();
}

/** The words of `text` in lower case, without punctuation, and separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
