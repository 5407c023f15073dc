// The cl100k tokenizer. Its vocabulary is 1 MB, so it loads on first use.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Markers such as <|endoftext|> are ordinary text in a prompt; by default they throw.
const ENCODE_OPTIONS = { disallowedSpecial: new Set<string>() };

export async function loadTokenCounter(): Promise<(text: string) => number> {
  // gpt-tokenizer constructs a global TextDecoder on import, and Hermes has none.
  (globalThis as { TextDecoder?: unknown }).TextDecoder ??= TextDecoder;
  const { countTokens } = await import('gpt-tokenizer/encoding/cl100k_base');
  return text => countTokens(text, ENCODE_OPTIONS);
}
