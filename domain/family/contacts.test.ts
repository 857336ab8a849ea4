import { listContactMethods } from "./contacts";
import { contactSchema } from "./contactSchema";

const CONTACT_VALUES = {
  name: "Ms Patel",
  relation: "school",
  phone: "",
  email: "",
  notes: "",
};

test.each([
  ["(555) 010-0199", "tel:5550100199"],
  ["555.010.0199", "tel:5550100199"],
  ["+44 (0) 20 7946 0958", "tel:+442079460958"],
  ["(+44) 20 7946 0958", "tel:+442079460958"],
  ["030/123456", "tel:030123456"],
  ["\u202d+1\u00a0555\u2011010\u20110199\u202c", "tel:+15550100199"],
  ["５５５－０１９９", "tel:5550199"],
  ["555-010-0199 ext. 12", "tel:5550100199,12"],
  ["555-010-0199x12", "tel:5550100199,12"],
  ["Alex 555 010 0199", "tel:5550100199"],
  ["555-010-0199 / 555-010-0123", "tel:5550100199"],
  ["Room 204: 555-010-0199 (after 5)", "tel:5550100199"],
  ["555-010-0199 (9-5)", "tel:5550100199"],
  ["1-800-FLOWERS", null],
  ["911", "tel:911"],
  ["ask at reception", null],
])("phone %j has the URL %s", (phone, expectedUrl) => {
  expect(listContactMethods({ phone, email: null })[0].url).toBe(expectedUrl);
});

test("an email address cannot add parameters to its URL", () => {
  const [method] = listContactMethods({
    phone: null,
    email: "a?cc=b@example.com",
  });

  expect(method.url).toBe("mailto:a%3Fcc%3Db@example.com");
});

test("a phone number is stored as typed", () => {
  const phone = "+1 (555) 010-0199 ext. 12";

  expect(contactSchema.parse({ ...CONTACT_VALUES, phone }).phone).toBe(phone);
});

test("a blank phone and email become null", () => {
  const fields = contactSchema.parse({
    ...CONTACT_VALUES,
    phone: " ",
    email: " ",
  });

  expect(fields).toMatchObject({ phone: null, email: null });
});
