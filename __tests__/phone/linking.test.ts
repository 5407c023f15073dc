import { createCopyLink, createPromptLink } from '../../src/core/promptLink';
import { isAppLink, parsePromptLink } from '../../src/navigation/linking';

const PROMPT_ID = '0b0e3f0c-6f0e-4d55-9d0b-5f6c1d2e3a4b';

it('parses app://prompt/<id>', () => {
  expect(parsePromptLink(`app://prompt/${PROMPT_ID}`)).toEqual({
    promptId: PROMPT_ID,
  });
});

it.each([PROMPT_ID, 'a/b?c#d', '100%', '提示 1'])(
  'round-trips the id "%s"',
  promptId => {
    expect(parsePromptLink(createPromptLink(promptId))).toEqual({ promptId });
  },
);

it("parses a copy link's secret", () => {
  expect(parsePromptLink(createCopyLink(PROMPT_ID, 'a&b'))).toEqual({
    promptId: PROMPT_ID,
    copySecret: 'a&b',
  });
});

it.each(['/', '?utm_source=notes', '#top'])(
  'ignores the suffix "%s"',
  suffix => {
    expect(parsePromptLink(createPromptLink(PROMPT_ID) + suffix)).toEqual({
      promptId: PROMPT_ID,
    });
  },
);

it.each([
  'app://',
  'app://prompt',
  'app://prompt/',
  'app://prompt/a/b',
  'app://other/a',
  'app://prompt/%E0%A4%A',
])('returns null for %s', url => {
  expect(parsePromptLink(url)).toBeNull();
});

it('accepts a scheme that a keyboard capitalized', () => {
  expect(isAppLink(`App://prompt/${PROMPT_ID}`)).toBe(true);
});

it("ignores Google's sign-in redirect", () => {
  expect(isAppLink('com.googleusercontent.apps.123:/oauth2callback')).toBe(
    false,
  );
});
