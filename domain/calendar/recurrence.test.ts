import { listOccurrences, validateEndDate } from "./recurrence";

const FIRST_TIMES = {
  startsAt: "2027-01-31T22:00:00.000Z",
  endsAt: "2027-01-31T23:00:00.000Z",
};

test.each([
  ["weekly", "2027-02-14", ["2027-01-31T22", "2027-02-07T22", "2027-02-14T22"]],
  [
    "biweekly",
    "2027-03-20",
    ["2027-01-31T22", "2027-02-14T22", "2027-02-28T22", "2027-03-14T21"],
  ],
  [
    "monthly",
    "2027-03-31",
    ["2027-01-31T22", "2027-02-28T22", "2027-03-31T21"],
  ],
] as const)(
  "a %s event repeats at its local time through %s",
  (recurrence, repeatUntil, expected) => {
    const occurrences = listOccurrences(
      FIRST_TIMES,
      recurrence,
      repeatUntil,
      "America/New_York",
    );

    expect(occurrences.map(({ startsAt }) => startsAt.slice(0, 13))).toEqual(
      expected,
    );
  },
);

test.each([
  [new Date(2027, 0, 7), "The end can't be before the start."],
  [new Date(2027, 0, 8), undefined],
  [new Date(2029, 0, 8), undefined],
  [new Date(2029, 0, 9), "The end can be at most two years after the start."],
])(
  "the end date %p for a start on 8 January 2027 gives the error %p",
  (endDate, expected) => {
    expect(validateEndDate(new Date(2027, 0, 8, 17), endDate)).toBe(expected);
  },
);
