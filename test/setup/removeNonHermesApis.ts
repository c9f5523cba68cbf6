// Hermes lacks these APIs, so code that depends on one must fail in tests too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
delete Object.getPrototypeOf(globalThis.crypto).randomUUID;
