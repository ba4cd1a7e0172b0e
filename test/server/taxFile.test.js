import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import Papa from "papaparse";
import { readTaxFile } from "../../server/services/prices/taxFile.js";
import { between, holds } from "../support/properties.js";

const read = (text, encoding) =>
  readTaxFile(Buffer.from(text, encoding)).map((rate) => Object.values(rate).join(" "));
const OWN = "ZIP Code,Tax Rate,Jurisdiction\n";
const WOO =
  "Country code,State code,Postcode / ZIP,City,Rate %,Tax name,Priority,Compound,Shipping,Tax class\n";

test("Avalara's combined rate is found in either edition", () => {
  const editions = [
    'State,ZipCode,TaxRegionName,StateRate,EstimatedCombinedRate,EstimatedCountyRate,RiskLevel\nGA,30303,"ATLANTA",0.040000,0.089000,0.03,1',
    "State,ZipCode,TaxRegionName,EstimatedCombinedRate,StateRate,EstimatedCityRate\nGA,30303,ATLANTA,0.089,0.04,0.015",
  ];
  for (const text of editions) assert.deepEqual(read(text), ["30303 0.089 ATLANTA"]);
});

test("WooCommerce's lists, ranges, priorities and classes mean what they do there", () => {
  assert.deepEqual(
    read(`${WOO}US,GA,30303; 30308,,8.9000,Atlanta,1,0,1,\nUS,GA,30303,,3,Food,1,0,1,reduced-rate`),
    ["30303 0.089 Atlanta", "30308 0.089 Atlanta"],
  );
  assert.deepEqual(read(`${WOO}US,GA,30303,,8.5,State,1,0,1,\nUS,GA,30303,,0.4,City,2,0,1,`), [
    "30303 0.089 State + City",
  ]);
  assert.equal(read(`${WOO}US,GA,30301...30305;314*,,7,Tax,1,0,1,`).length, 105);
  assert.deepEqual(
    read("Country Code,ZIP/Postcode,City,Rate %,Tax Name\nUS,30060,MARIETTA,6,Cobb"),
    ["30060 0.06 Cobb"],
  );
});

test("a WooCommerce row for a whole state adds to that state's local rows", () => {
  const rows = [
    "US,GA,*,*,4,Georgia,1,0,1,",
    "US,GA,30303,,4.9,Atlanta,2,0,1,",
    "US,GA,30060,,6,Cobb in all,1,0,1,",
    "US,TN,37402,,2.25,Hamilton,2,0,1,",
    "US,TN,,,7,Tennessee,1,0,1,",
    "CA,,,,5,GST,3,0,1,",
  ];
  assert.deepEqual(read(WOO + rows.join("\n")), [
    "30303 0.089 Georgia + Atlanta",
    "30060 0.06 Cobb in all",
    "37402 0.0925 Hamilton + Tennessee",
  ]);
});

test("a state's range of ZIP codes leaves out its neighbor's", () => {
  const zips = read(`${WOO}US,GA,39*,,8,Georgia,1,0,1,`).map((row) => row.slice(0, 5));
  assert.deepEqual([zips.includes("39817"), zips.includes("39201")], [true, false]);
});

test("a sheet reads the same however it is saved", () => {
  const spellings = [
    (bp) => `${bp / 10_000}`,
    (bp) => `${bp / 100}%`,
    (bp) => `${bp / 100} %`.replace(".", ","),
    (bp) => `${bp / 10_000}`.replace(".", ","),
    (bp) => `${bp / 100}`,
  ];
  const saving = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
  });
  holds(
    between(100, 1200),
    fc.constantFrom(...spellings),
    saving,
    fc.boolean(),
    fc.constantFrom("utf8", "utf16le"),
    (basisPoints, spell, options, hasTitle, encoding) => {
      const rows = [
        [" jurisdiction ", "TAX RATE", "Zip"],
        ["Cañon, East", spell(basisPoints), "30303-1234"],
        ["", "", ""],
      ];
      const text = Papa.unparse(hasTitle ? [["Rates by ZIP"], [], ...rows] : rows, options);
      assert.deepEqual(read(`\uFEFF${text}`, encoding), [
        `30303 ${basisPoints / 10_000} Cañon, East`,
      ]);
    },
  );
});

test("a ZIP that lost its leading zero gets it back", () => {
  assert.deepEqual(read(`${OWN}2108,6.25%,Boston`), ["02108 0.0625 Boston"]);
  assert.equal(read("State,ZIP,Rate\nGA,30303,8.9%\nNH,3060,0%")[1], "03060 0 ZIP 03060");
});

test("a short ZIP among Georgia's is questioned", () => {
  const message =
    'Row 2: Is a digit missing from "3060"? If you mean the ZIP in New Hampshire, write 03060.';
  for (const text of [
    `${OWN}3060,6%,Marietta\n30303,8.9%,Atlanta\n37402,9.25%,Chattanooga`,
    "State,ZIP,Rate\nGA,3060,6%",
    `${WOO}US,GA,30062;3060,,6,Cobb,1,0,1,`,
  ]) {
    assert.throws(() => read(text), { message });
  }
});

test("a jurisdiction's name wins over its code", () => {
  for (const [headers, cells, expected] of [
    ["Jurisdiction Code,Jurisdiction Name", "060,Fulton", "Fulton"],
    ["Jurisdiction Type,Jurisdiction Code,Jurisdiction", "County,FUL,Fulton", "Fulton"],
    ["Jurisdiction FIPS,County", "13121,Fulton", "Fulton"],
    ["Jurisdiction,County", "GA-060,Fulton", "Fulton"],
    ["Jurisdiction Code", "060", "060"],
  ]) {
    assert.deepEqual(read(`ZIP,Rate,${headers}\n30303,8%,${cells}`), [`30303 0.08 ${expected}`]);
  }
});

test("a ZIP formatted as a number is read, and a row of totals is not", () => {
  assert.deepEqual(read('State,ZIP,Rate\nGA,"30,303",8%\nGA,30060.0,6%\nTotal,60363,14%'), [
    "30303 0.08 ZIP 30303",
    "30060 0.06 ZIP 30060",
  ]);
});

test("a bad file names the row and the cause", () => {
  const cases = [
    [`${OWN}30303,8.9%,A\n\n3030,8%,B`, /^Row 4: "3030" isn't a 5-digit ZIP/],
    [`${OWN}30303,lots,A`, /^Row 2: "lots" isn't a tax rate/],
    [`${OWN}30303,-0.08,A`, /^Row 2: "-0.08" isn't a tax rate/],
    [`${OWN}30303,,A`, /^Row 2: The rate is missing/],
    [`${OWN}30303,0.5,A`, /^Row 2: "0.5" could mean 0.5% or 50%/],
    ["ZIP,Rate %\n30303,0.089", /^Row 2: "0.089" could mean 0.089% or 8.9%/],
    [`${OWN}30303,89%,A`, /^Row 2: "89%" is more than 25%/],
    [`${OWN}30303,0,089,A`, /^Row 2: There are more values than headers/],
    [`${OWN}30303,8%,A\n30303,7%,B`, /^Row 3: ZIP 30303 has 7% here and 8% in row 2/],
    [`${OWN}30303,8%,"A\n30304,8%,B`, /^Row 2: A quotation mark isn't closed/],
    [`${OWN},4%,State\n30303,4.9%,A`, /^Row 2: The ZIP code is missing.*state tax included/],
    [`${WOO}US,GA,*,ATLANTA,4.9,City,2,0,1,`, /^Row 2: The ZIP code is missing/],
    [`${WOO}US,GA,*,,4,State,1,0,1,`, /as the state base rate/],
    [`${WOO}US,GA,*,,4,State,1,0,1,\nUS,GA,30303,,3,City,2,1,1,`, /^Row 3: .* a compound rate/],
    [OWN, /no tax rates/],
    ["", /No row has the headers/],
    ["PK\x03\x04", /Save it as CSV/],
  ];
  for (const [text, message] of cases) assert.throws(() => read(text), { status: 400, message });
  assert.throws(() => read(`${OWN}30303,8%,Cañon`, "latin1"), /Row 2: .*CSV UTF-8/);
});
