import { normalizeSearchText } from "./search";

test.each([
  ["Łukasz", "lukasz"],
  ["SØREN", "soren"],
  ["Straße", "strasse"],
  ["Işık", "isik"],
  ["Đặng", "dang"],
  ["ΝΊΚΟΣ", "νικοσ"],
  ["مُحَمَّد", "محمد"],
])("%s is searchable as %s", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
