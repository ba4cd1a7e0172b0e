const SERVICE_LINES = { "Staff hours": "staff", "Plates and utensils": "plates" };
const DEFAULT_RATES = { staffHourlyCents: 4000, disposablesCentsPerGuest: 150, taxTravel: false };

const sum = (lines) => lines.reduce((total, line) => total + line.totalCents, 0);

function originOf({ label }, { packageId }) {
  const service = Object.hasOwn(SERVICE_LINES, label) && SERVICE_LINES[label];
  if (service) return { kind: service, source: service };
  const part = label.endsWith(", adults") ? "adults" : "children";
  return { kind: "package", source: `package:${packageId}:${part}` };
}

/** The figures show whether travel was taxed, unless there was no tax on it either way. */
function wasTravelTaxed({ lines, travelCents, taxRate, taxCents }, otherwise) {
  return travelCents * taxRate < 2 ? otherwise : taxCents - sum(lines) * taxRate > 1;
}

function packageOf({ packageId: id, packageName: name, pricePerGuestCents, dishes }, packages) {
  const today = packages.find((row) => row.id === id);
  return {
    id,
    name,
    pricePerGuestCents,
    baseCents: 0,
    includedGuests: 0,
    staffIncluded: false,
    includedHours: null,
    extraHourCents: 0,
    extraHourCentsPerGuest: 0,
    minGuests: today?.minGuests ?? 0,
    maxGuests: null,
    maxDishes: today?.maxDishes ?? dishes.length,
    includedCategories: JSON.parse(today?.includedCategories ?? "[]"),
  };
}

/** An old estimate as a quote. A rate that none of its lines shows is taken from today's. */
export function withSources({ plan, estimate }, { packages, settings }) {
  const rates = { ...DEFAULT_RATES, ...settings };
  const lines = estimate.lines.map((line) => ({ ...originOf(line, plan), ...line }));
  const rateOf = (kind) => lines.find((line) => line.kind === kind)?.unitCents;
  const prices = {
    staffHourlyCents: rateOf("staff") ?? rates.staffHourlyCents,
    disposablesCentsPerGuest: rateOf("plates") ?? rates.disposablesCentsPerGuest,
    taxTravel: wasTravelTaxed(estimate, rates.taxTravel),
    package: packageOf(plan, packages),
    addOns: [],
    rules: [],
    waived: [],
  };
  return { ...estimate, lines, prices };
}

const totalOf = ({ qty, unitCents }) =>
  Math.sign(unitCents) * Math.floor((Math.abs(unitCents) * Math.round(qty * 100) + 50) / 100);

/** An old proposal as a quote, with the very total that was sent. Its lines match by label. */
export function quoteOfProposal({ draft, totalCents, createdAt }, estimate) {
  const leftOut = new Set(estimate.lines);
  const lines = draft.lines.map((line) => {
    const listed = [...leftOut].find(({ label }) => label === line.label);
    leftOut.delete(listed);
    const { kind = "own", source = "caterer" } = listed ?? {};
    return { kind, source, ...line, totalCents: totalOf(line) };
  });
  const travelCents = draft.travelCents ?? 0;
  const { taxRate } = draft;
  const figures = { lines, travelCents, taxRate, taxCents: totalCents - sum(lines) - travelCents };
  return {
    ...estimate,
    ...figures,
    ...(taxRate !== estimate.taxRate && { taxEstimated: false, taxJurisdiction: "for this event" }),
    totalCents,
    computedAt: createdAt,
    partial: draft.travelCents === null,
    prices: {
      ...estimate.prices,
      taxTravel: wasTravelTaxed(figures, estimate.prices.taxTravel),
      waived: [...leftOut].map(({ source }) => source),
    },
  };
}
