import fc from "fast-check";
import { neighboursOf, weekFromLink } from "../../rules/weekly";

const TODAY = "2027-01-06";

test.each([
  ["2026-12-28", "2026-12-28"],
  ["2027-01-03", "2026-12-28"],
  ["2024-02-29", "2024-02-26"],
  ["2027-01-10", "2027-01-04"],
  ["2027-01-11", "2027-01-04"],
  ["2026-02-30", "2027-01-04"],
  ["2026-W53", "2027-01-04"],
  ["0000-01-01", "2027-01-04"],
  ["", "2027-01-04"],
  [undefined, "2027-01-04"],
])("a link to %p opens the week of %s", (text, week) => {
  expect(weekFromLink(text, TODAY)).toBe(week);
});

test("any link opens a Monday that is not in the future", () => {
  const date = fc
    .date({ noInvalidDate: true, min: new Date(-1e12), max: new Date(3e12) })
    .map((value) => value.toISOString().slice(0, 10));
  fc.assert(
    fc.property(fc.oneof(date, fc.string()), (text) => {
      const week = weekFromLink(text, TODAY);
      return new Date(week).getUTCDay() === 1 && week <= TODAY;
    }),
    { seed: 5 },
  );
});

test.each([null, TODAY, "2027-02-01"])(
  "with %p as the first day of use, the current week stands alone",
  (firstDay) => {
    expect(neighboursOf("2027-01-04", TODAY, firstDay)).toEqual({
      previous: null,
      next: null,
    });
    expect(neighboursOf("2026-12-07", TODAY, firstDay).next).toBe("2027-01-04");
  },
);
