import { describeRows, parseList } from "@/test/support/parseList";

function getDates(text, languageTag) {
  return parseList(text, languageTag).rows.map((row) => row.line?.createdAt ?? row.errorCode);
}

function getLocalNoon(month, day) {
  return new Date(2027, month - 1, day, 12).toISOString();
}

test.each([
  ["tabs", "milk\t3.20\nbread, rye\t2.50"],
  ["semicolons", "milk;3,20\nbread, rye;2,50"],
  ["commas", 'milk,3.20\n"bread, rye",2.50'],
  ["commas and quoted numbers", 'milk,"3,20"\n"bread, rye","2,50"'],
  ["commas and spaces", 'milk, "3,20"\n"bread, rye", "2,50"'],
  ["bars", "| milk | 3.20 |\n| bread, rye | 2.50 |"],
  ["empty rows and columns", ";milk;;3,20;\n;;;;\n;bread, rye;;2,50;"],
  ["a currency column", "milk\tEUR\t3.20\nbread, rye\tEUR\t2.50"],
])("reads rows with %s", (_, text) => {
  expect(describeRows(text)).toEqual(["milk → 3.20", "bread, rye → 2.50"]);
});

test("skips the title rows, the header and the total", () => {
  const text = "Expenses 2027,\nExported by Sam,\nItem,Price (€)\nmilk,3.20\nTotal,3.20";
  expect(describeRows(text)).toEqual(["title", "title", "header", "milk → 3.20", "total"]);
});

test("skips a header in unknown words", () => {
  expect(describeRows("Mitä\tPaljonko\nmaito\t3,20")).toEqual(["header", "maito → 3.20"]);
});

test("does not add a bank statement's credits to its debits", () => {
  const text = "Description\tDebit\tCredit\nShop\t5.00\t\nSalary\t\t100.00";
  expect(describeRows(text)).toEqual(["header", "Shop → 5.00", "noAmount"]);
});

test("multiplies a quantity column by a price column", () => {
  expect(describeRows("Menge;Artikel;Preis\n2;Nudeln;1,89\n1;Milch;3,20", "de")).toEqual([
    "header",
    "Nudeln → 2*1.89",
    "Milch → 3.20",
  ]);
});

test("takes the amount column when it differs from quantity times price", () => {
  expect(describeRows("#,Item,Qty,Price,Amount\n1,pasta,2,1.89,3.78\n2,tea,3,2.00,5.00")).toEqual([
    "header",
    "pasta → 2*1.89",
    "tea → 5.00",
  ]);
});

test("refuses an Amount column that may be the quantity", () => {
  expect(describeRows("Item\tAmount\tPrice\npasta\t2\t1.89")).toEqual(["header", "severalAmounts"]);
});

test("accepts several unlabeled numbers only as a product", () => {
  expect(describeRows("pasta\t2\t1.89\t3.78\ntea\t2\t1.89\nrice\t2\t1.89\t9")).toEqual([
    "pasta → 2*1.89",
    "severalAmounts",
    "severalAmounts",
  ]);
});

test("marks an empty or unreadable amount cell", () => {
  expect(describeRows("Item\tAmount\nroom 12\t\ntea\tabout 3")).toEqual([
    "header",
    "noAmount",
    "unreadable",
  ]);
});

test.each([
  ["with a header", "Item,Price\nmilk,3.20\ntv,1,299.00"],
  ["without a header", "tea,1.10\nmilk,3.20\nbread 1,50"],
])("refuses a number that an unquoted comma splits, %s", (_, text) => {
  expect(describeRows(text).slice(1)).toEqual(["milk → 3.20", "severalAmounts"]);
});

test("joins the lines of a quoted cell into one row", () => {
  expect(describeRows('"whole\nmilk"\t3.20\ntea\t1')).toEqual(["whole milk → 3.20", "tea → 1"]);
});

test("does not let a stray quote swallow the following lines", () => {
  expect(describeRows('"milk\t3.20\ntea\t1\nscreen 27"\t199')).toEqual([
    '"milk → 3.20',
    "tea → 1",
    'screen 27" → 199',
  ]);
});

test.each([
  "2027-01-15",
  "2027/1/15",
  "15.01.27",
  "15/01/2027",
  "1/15/2027",
  "15-Jan-27",
  "January 15, 2027",
  "2027年1月15日",
  "2027. 1. 15.",
])("reads the date cell %j", (dateText) => {
  expect(getDates(`${dateText}\ttaxi\t12.50`)).toEqual([getLocalNoon(1, 15)]);
});

test("reads a time of day", () => {
  expect(getDates("1/15/2027 6:05 PM\ttaxi\t12")).toEqual([
    new Date(2027, 0, 15, 18, 5).toISOString(),
  ]);
});

test("reads a date at the start of a free-text line", () => {
  expect(getDates("2027-01-15 taxi 12.50")).toEqual([getLocalNoon(1, 15)]);
});

test("takes the order of day and month from another date of the text", () => {
  expect(getDates("01/02/2027,bus,3\n01/15/2027,taxi,12")).toEqual([
    getLocalNoon(1, 2),
    getLocalNoon(1, 15),
  ]);
});

test("puts the day first in a locale with a decimal comma", () => {
  expect(getDates("01/02/2027;bus;3", "fr")).toEqual([getLocalNoon(2, 1)]);
});

test("refuses a date whose order nothing shows", () => {
  expect(getDates("01/02/2027,bus,3")).toEqual(["invalidDate"]);
});
