import { foldSearchText } from "@/lib/tape/text";

export type ColumnRole = "note" | "date" | "quantity" | "price" | "amount" | "total" | "credit";

/** Parenthesized text, digits and ASCII or common CJK punctuation, none of which names a label. */
const LABEL_NOISE_PATTERN = /\([^()]*\)|[!-@[-`{-~€£¥₹₽₩₺…–—、。【】]/g;

function foldLabel(text: string): string {
  return foldSearchText(text).replace(LABEL_NOISE_PATTERN, " ").replace(/ +/g, " ").trim();
}

function createVocabulary(commaSeparatedLabels: string): Set<string> {
  return new Set(commaSeparatedLabels.split(",").map(foldLabel));
}

const TOTAL_LABELS = createVocabulary(
  `total, totals, subtotal, sub total, grand total, sum, amount due, balance due, summe, gesamt,
  gesamtsumme, gesamtbetrag, zwischensumme, endsumme, insgesamt, zu zahlen, sous-total, somme,
  montant total, net à payer, suma, importe total, totale, subtotale, somma, soma, valor total,
  totaal, subtotaal, eindtotaal, te betalen, razem, łącznie, ogółem, suma częściowa, podsuma,
  do zapłaty, итого, итог, всего, подытог, сумма, общий итог, промежуточный итог, к оплате, toplam,
  ara toplam, genel toplam, 合計, 小計, 総計, 総合計, 総額, 合計金額, 합계, 소계, 총계, 총액, 총합, 총합계,
  合计, 小计, 总计, 总额, 共计, 總計, 總額, 共計, कुल, योग, कुल योग, उप-योग, उप-कुल, कुल राशि, المجموع, مجموع,
  الإجمالي, الاجمالي, إجمالي, المجموع الفرعي, المجموع الكلي, الإجمالي الفرعي`,
);

const COLUMN_LABELS: readonly (readonly [ColumnRole, Set<string>])[] = [
  [
    "note",
    createVocabulary(
      `note, notes, item, items, name, item name, description, product, label, memo, details, payee,
      supplier, notiz, artikel, bezeichnung, beschreibung, produkt, article, produit, libellé,
      désignation, nom, nota, artículo, producto, concepto, descripción, nombre, articolo, prodotto,
      descrizione, nome, produto, descrição, notitie, omschrijving, naam, notatka, nazwa, opis,
      towar, заметка, товар, название, наименование, описание, not, ürün, açıklama, メモ, 品名, 商品,
      商品名, 項目, 内容, 메모, 품목, 항목, 상품, 내용, 备注, 名称, 项目, 備註, 名稱, 品項, नोट, वस्तु, विवरण,
      सामान, ملاحظة, الملاحظة, الصنف, الوصف, البند, المنتج`,
    ),
  ],
  [
    "date",
    createVocabulary(
      "date, datum, fecha, data, дата, tarih, 日付, 날짜, 일자, 日期, तारीख, तारीख़, दिनांक, التاريخ, تاريخ",
    ),
  ],
  [
    "quantity",
    createVocabulary(
      `quantity, qty, count, units, pcs, menge, anzahl, stück, stk, quantité, qté, cantidad, cant,
      unidades, quantità, qtà, quantidade, qtd, qtde, aantal, ilość, количество, кол-во, adet, miktar,
      数量, 個数, 수량, 數量, मात्रा, الكمية, العدد`,
    ),
  ],
  [
    "price",
    createVocabulary(
      `price, unit price, unit cost, price each, price per unit, each, rate, preis, einzelpreis,
      stückpreis, prix, prix unitaire, precio, precio unitario, prezzo, prezzo unitario, preço,
      preço unitário, valor unitário, prijs, stukprijs, cena, cena jednostkowa, цена, fiyat,
      birim fiyat, 単価, 価格, 値段, 단가, 가격, 单价, 价格, 單價, 價格, कीमत, मूल्य, दर, السعر, سعر الوحدة`,
    ),
  ],
  [
    "amount",
    createVocabulary(
      `amount, cost, value, result, betrag, kosten, ergebnis, montant, coût, résultat, importe, monto,
      resultado, importo, costo, risultato, valor, bedrag, resultaat, kwota, wartość, wynik,
      стоимость, результат, tutar, sonuç, 金額, 結果, 금액, 결과, 金额, 结果, राशि, रकम, परिणाम, المبلغ,
      القيمة, النتيجة`,
    ),
  ],
  // The sign of a bank statement's credit column is unknown, so its cells are never amounts.
  [
    "credit",
    createVocabulary(
      `credit, credits, deposit, deposits, money in, paid in, haben, gutschrift, crédito, abono,
      entrate, uznania, приход, alacak, 入金, 입금, 收入, जमा, دائن`,
    ),
  ],
  ["total", new Set([...TOTAL_LABELS, "line total", "total price", "total cost", "gesamtpreis"])],
];

/** Words that make the number before them a size or a magnitude, not an amount. */
const UNIT_WORDS = createVocabulary(
  `kg, g, gr, mg, l, ml, cl, dl, lb, lbs, oz, gal, cm, mm, m, km, kwh, gb, tb, pack, packs, pk, pc,
  pcs, ct, dozen, items, stk, stück, szt, adet, кг, г, л, мл, шт, 個, 本, 枚, 개, 个, 斤, k, million,
  millions, billion, mio, mil, lakh, crore, тыс, млн, 万, 萬, 만, cent, cents, thousand, bn, tsd,
  tausend, millionen, mrd, mille, millones, mila, milioni, duizend, miljoen, tys, mln, mld, bin,
  milyon, тысяч, млрд, 千, 億, 亿, 천, 억, हजार, लाख, करोड़, ألف, مليون`,
);

/** Words that make the number after them part of a title, as in "Week 3". */
const PERIOD_WORDS = createVocabulary(
  `week, day, woche, kw, tag, semaine, jour, semana, día, settimana, giorno, dag, tydzień, dzień,
  неделя, день, hafta, gün, सप्ताह, दिन, الأسبوع, اليوم`,
);

/** Words that begin the lines below a till receipt's total. */
const PAYMENT_WORDS = createVocabulary(
  `cash, change, tendered, tender, paid, payment, card, credit, debit, visa, mastercard, maestro,
  amex, bar, geg, gegeben, rückgeld, zurück, ec, girocard, kartenzahlung, espèces, cb, carte, rendu,
  efectivo, tarjeta, entregado, cambio, contanti, pagamento, resto, dinheiro, cartão, troco, contant,
  pin, wisselgeld, gotówka, karta, reszta, наличные, наличными, безналичными, картой, получено, сдача,
  nakit, kredi, para üstü, 現金, お預り, お預かり, お釣り, お釣, おつり, クレジット, 현금, 카드, 받은금액, 거스름돈,
  现金, 实收, 實收, 找零, नकद, भुगतान, نقدا, نقدي, المدفوع, الباقي`,
);

export function isPaymentLabel(note: string): boolean {
  const label = foldLabel(note);
  return PAYMENT_WORDS.has(label) || PAYMENT_WORDS.has(label.split(" ")[0] ?? "");
}

export function isPeriodWord(word: string): boolean {
  return PERIOD_WORDS.has(foldLabel(word));
}

export function isUnitWord(word: string): boolean {
  return UNIT_WORDS.has(foldSearchText(word));
}

function removeCurrencyCode(text: string): string {
  return text.replace(/\b(?:in )?(?:eur|usd|gbp|chf|pln|brl|inr|jpy|cny|rub|ttc)\b/gi, "");
}

export function getColumnRole(headerCell: string): ColumnRole | null {
  const label = foldLabel(removeCurrencyCode(headerCell));
  return COLUMN_LABELS.find(([, labels]) => labels.has(label))?.[0] ?? null;
}

/** Where `note` has a word for "total": as all of it, as its first word or as a later word. */
export function findTotalLabel(note: string): "whole" | "start" | "inside" | null {
  const label = foldLabel(removeCurrencyCode(note));
  if (TOTAL_LABELS.has(label)) return "whole";
  const wordIndex = label.split(" ").findIndex((word) => TOTAL_LABELS.has(word));
  if (wordIndex === -1) return null;
  return wordIndex === 0 ? "start" : "inside";
}
