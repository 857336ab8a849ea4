import { formatDate } from "@/domain/formatting";
import { setDeviceTimeZone } from "@/test-utils/timeZone";

import { formatAge } from "./children";
import { createChildSchema } from "./childSchema";

test.each([
  ["2027-01-08", "Under 1 month old"],
  ["2026-12-08", "1 month old"],
  ["2025-01-09", "23 months old"],
  ["2019-01-09", "7 years old"],
  ["2019-01-08", "8 years old"],
])("a child born on %s is %s on 2027-01-08", (birthDate, expectedAge) => {
  expect(formatAge(birthDate, "2027-01-08")).toBe(expectedAge);
});

test("a birthday on 28 February counts in a leap year", () => {
  expect(formatAge("2020-02-28", "2028-02-28")).toBe("8 years old");
});

test.each(["Pacific/Pago_Pago", "America/Los_Angeles", "Pacific/Kiritimati"])(
  "a birth date shows the same day in %s",
  (timeZone) => {
    setDeviceTimeZone(timeZone);

    expect(formatDate("2018-03-01", "day")).toBe("1");
  },
);

test.each([
  ["2027-01-08", true],
  ["2027-01-09", false],
  ["1899-12-31", false],
])("on 2027-01-08, birth date %s has validity %s", (birthDate, isValid) => {
  const values = {
    name: "Olivia",
    birthDate,
    notes: "",
    photoAssetId: null,
    newPhoto: null,
  };

  expect(createChildSchema("2027-01-08").safeParse(values).success).toBe(
    isValid,
  );
});
