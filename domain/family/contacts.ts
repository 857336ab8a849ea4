import type { ContactRelation } from "@/types/api";
import type { Contact } from "@/types/records";

export const RELATION_LABELS: Record<ContactRelation, string> = {
  coparent: "Co-parent",
  relative: "Relative",
  school: "School",
  lawyer: "Lawyer",
  other: "Other",
};

export const CONTACT_RELATIONS = Object.keys(
  RELATION_LABELS,
) as ContactRelation[];

const MIN_DIGIT_COUNT = 7;
const SHORT_CODE_PATTERN = /^[\d\s-]+$/;
const NUMBER_PATTERN = /\+?[\d\s().\u2010-\u2015-]+/g;
const EXTENSION_PATTERN = /\d[\s,]*(?:ext[a-z]*|x|#)[\s.:]*(\d+)/i;

function removeDecoration(phone: string): string {
  return (
    phone
      .normalize("NFKC")
      // Contacts apps put direction marks in copied numbers.
      .replace(/\p{Cf}/gu, "")
      // "+44 (0) 20": the trunk prefix is not dialed after a country code.
      .replace(/(\+\d+\s*)\(0\)/, "$1")
      // "030/123456": a slash after an area code does not separate two numbers.
      .replace(/^((?:\D*\d){1,6}\s*)\//, "$1")
      // "555 0199 (9-5)": trailing parentheses hold a remark.
      .replace(/\([^)]*\)$/, "")
  );
}

/** Returns a `tel:` URL for the first number in the free text `phone`, or null if it has none. */
function buildPhoneUrl(phone: string): string | null {
  const text = removeDecoration(phone);
  const numbers = (text.match(NUMBER_PATTERN) ?? [])
    .map((match) => match.replace(/[^\d+]/g, ""))
    .filter(
      (digits) =>
        digits.length >= MIN_DIGIT_COUNT || SHORT_CODE_PATTERN.test(text),
    );
  if (numbers.length === 0) return null;
  const extension = text.match(EXTENSION_PATTERN)?.[1];
  // A comma makes the dialer pause before it sends the extension.
  return extension && numbers.length === 1
    ? `tel:${numbers[0]},${extension}`
    : `tel:${numbers[0]}`;
}

function buildEmailUrl(email: string): string {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}

type ContactMethod = {
  action: "Call" | "Email";
  icon: "phone-outline" | "email-outline";
  /** The number or address as the user typed it. */
  text: string;
  url: string | null;
};

export function listContactMethods({
  phone,
  email,
}: Pick<Contact, "phone" | "email">): ContactMethod[] {
  const methods: ContactMethod[] = [];
  if (phone)
    methods.push({
      action: "Call",
      icon: "phone-outline",
      text: phone,
      url: buildPhoneUrl(phone),
    });
  if (email)
    methods.push({
      action: "Email",
      icon: "email-outline",
      text: email,
      url: buildEmailUrl(email),
    });
  return methods;
}
