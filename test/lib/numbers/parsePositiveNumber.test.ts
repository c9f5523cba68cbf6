import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { parsePositiveNumber } from "@/lib/numbers/parsePositiveNumber";

test.each([
  ["50", "en", "50"],
  [" $1,250.50 ", "en", "1250.5"],
  ["1.250", "de", "1250"],
  ["12,5", "en", "12.5"],
  ["12,", "de", "12"],
  ["٥٠", "ar", "50"],
  ["7*20", "en", "140"],
])("%j in %s is %s", (text, languageTag, value) => {
  expect(parsePositiveNumber(text, getNumberLocale(languageTag, "auto"))).toEqual({
    ok: true,
    value,
  });
});

test.each([
  [" ", "notPositive"],
  ["0.00", "notPositive"],
  ["-5", "notPositive"],
  ["1E-400", "notPositive"],
  ["1E400", "overflow"],
  ["1,2,3", "invalidNumber"],
  ["ten", "unreadable"],
])("%j is refused as %s", (text, errorCode) => {
  expect(parsePositiveNumber(text, getNumberLocale("en", "auto"))).toMatchObject({
    ok: false,
    errorCode,
  });
});
