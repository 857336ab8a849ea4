import { expect, test } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";

import { SERVER_LOG_PATH } from "./support/environment";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const PHRASE_PATTERN = /(?<=["`])[A-Z][a-z]+( [\w:']+)+/g;
const SECRET_PATTERNS = {
  "emailed code or invite code": /\b(?!CRITICAL)[A-Z0-9]{8}\b/,
  "verification code": /\b[A-Z0-9]{5}(-[A-Z0-9]{5}){4}\b/,
  // A token ends with a dot and a base64url SHA-256 signature.
  "session token": /[\w-]{40,}\.[\w-]{43}/,
  "email address": /(@|%40)example\./,
};

function readServerLog() {
  return readFileSync(SERVER_LOG_PATH, "utf8").replace(UUID_PATTERN, "");
}

/** Returns the phrases in the tests' string literals, which include every note, message and name that they enter. */
function listTestPhrases() {
  return readdirSync("e2e", { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".ts"))
    .flatMap(
      (path) => readFileSync(`e2e/${path}`, "utf8").match(PHRASE_PATTERN) ?? [],
    );
}

test("the server log has an entry for requests", () => {
  expect(readServerLog()).toContain('"route": "/health"');
});

test("the server log holds no note, message or name", () => {
  const serverLog = readServerLog();
  const phrases = listTestPhrases();

  expect(phrases).toContain("Maya Reyes");
  expect(phrases.filter((phrase) => serverLog.includes(phrase))).toEqual([]);
});

for (const [secretName, pattern] of Object.entries(SECRET_PATTERNS)) {
  test(`the server log holds no ${secretName}`, () => {
    const lines = readServerLog().split("\n");

    expect(lines.filter((line) => pattern.test(line))).toEqual([]);
  });
}
