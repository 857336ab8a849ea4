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

const MIN_DIGIT_COUNT = 3;
const MIN_SUBSCRIBER_DIGIT_COUNT = 7;
const NUMBER_PATTERN = /\+?[\d\s().\u2010-\u2015-]+/g;
const EXTENSION_PATTERN = /(?:ext\w*|x|#)[\s.:]*(\d+)/i;

function listNumberCandidates(text: string): string[] {
  const withoutDecoration = text
    // Contacts apps put direction marks in copied numbers.
    .replace(/\p{Cf}/gu, "")
    // "+44 (0) 20": the trunk prefix is not dialed after a country code.
    .replace(/(\+\d+\s*)\(0\)/, "$1")
    // "030/123456": a slash after an area code does not separate two numbers.
    .replace(/^((?:\D*\d){1,6}\s*)\//, "$1");
  return (withoutDecoration.match(NUMBER_PATTERN) ?? [])
    .map((candidate) => candidate.replace(/[^\d+]/g, ""))
    .filter((candidate) => candidate.length >= MIN_DIGIT_COUNT);
}

/** Returns a `tel:` URL for the first number in the free text `phone`, or null if it has none. */
function buildPhoneUrl(phone: string): string | null {
  const text = phone.normalize("NFKC");
  const candidates = listNumberCandidates(text.replace(EXTENSION_PATTERN, ";"));
  const number =
    candidates.find(
      (candidate) => candidate.length >= MIN_SUBSCRIBER_DIGIT_COUNT,
    ) ?? candidates.at(0);
  if (number === undefined) return null;
  const extension = text.match(EXTENSION_PATTERN)?.[1];
  // A comma makes the dialer pause before it sends the extension.
  return extension && candidates.length === 1
    ? `tel:${number},${extension}`
    : `tel:${number}`;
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
