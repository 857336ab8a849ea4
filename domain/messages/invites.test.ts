import { inviteCodeSchema } from "./invites";

test.each([
  " acde 3467 ",
  "ACDE-3467.",
  "kinlog://invite/ACDE3467?source=mail",
  "3. In Messages, enter the invite code ACDE3467 If you already have Kinlog: kinlog://invite/ACDE3467 ",
])("the invite code is read from %j", (text) => {
  expect(inviteCodeSchema.parse(text)).toBe("ACDE3467");
});
