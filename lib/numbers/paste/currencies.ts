/** ISO 4217 codes. They match in uppercase only, because many are also words. */
const CURRENCY_CODES = new Set(
  `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN
  BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS
  GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW
  KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD
  NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD
  SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND
  VUV WST XAF XCD XOF XPF YER ZAR ZMW ZWG`.split(/\s+/),
);

/** Lowercase abbreviations and names that stand for a currency in any letter case. */
const CURRENCY_WORDS = new Set(
  `usd eur gbp chf jpy cny rmb inr brl pln cad aud ntd euro euros dollar dollars yen yuan reais zł
  zl kč tl rm rp lei рублей рубля рубль 円 元 圓 块 塊 원 रुपये ريال درهم دينار جنيه`.split(/\s+/),
);

/** A currency sign with an optional country prefix. The cent sign changes the value, so it is not one. */
export const CURRENCY_SIGN_PATTERN = /(?:US|CA|AU|NZ|HK|NT|MX|SG|JP|CN|[ACRS])?(?![¢￠])\p{Sc}/uy;

/** Abbreviations that may hold or end with a period. */
export const CURRENCY_ABBREVIATION_PATTERN =
  /(?:rs|kr|s?fr|руб|р|грн|रु|د\.[إكبأجت]|ر\.[سقع]|ج\.م)(?:\.|(?=[\s\d=)]|$))/iy;

export function isCurrencyWord(word: string): boolean {
  return CURRENCY_CODES.has(word) || CURRENCY_WORDS.has(word.toLowerCase());
}
