// Node provides APIs that Hermes lacks. Removing them makes a test fail where a phone would crash.
delete globalThis.TextDecoder;
delete globalThis.crypto;
delete globalThis.structuredClone;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;
