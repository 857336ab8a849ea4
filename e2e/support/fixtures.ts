import {
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  test as base,
} from "@playwright/test";

import { type Account, signInThroughApi } from "./account";
import { API_URL } from "./environment";

type Fixtures = {
  apiUrl: string;
  /** A new account with an empty workspace. */
  account: Account;
  /** Opens the app in a new browser context: signed in as `account`, or signed out with null. */
  openDevice: (
    account: Account | null,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
};

function buildLocalStorage(apiUrl: string, account: Account | null) {
  const sessionItems = account && {
    "keychain.session": JSON.stringify({
      token: account.token,
      user: account.user,
    }),
    "preferences.hasSignedIn": "true",
  };
  return Object.entries({ apiUrl, ...sessionItems }).map(([name, value]) => ({
    name,
    value,
  }));
}

export const test = base.extend<Fixtures>({
  apiUrl: API_URL,
  account: async ({ apiUrl }, provide) =>
    provide(await signInThroughApi(apiUrl, "Maya Reyes")),
  openDevice: async ({ browser, baseURL, apiUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, options) => {
      const origins = [
        { origin: baseURL!, localStorage: buildLocalStorage(apiUrl, account) },
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) =>
        console.error("Uncaught error in the page:", error),
      );
      await page.goto("/");
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from "@playwright/test";
