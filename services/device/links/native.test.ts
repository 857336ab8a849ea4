import { addEventListener, getLinkingURL } from "expo-linking";

import { nativeLinkAdapter } from "./native";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const INVITE_URL = "kinlog://invite/ACDE3467";

test("the launch URL reaches a new listener", () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce(INVITE_URL);
  const listener = jest.fn();

  nativeLinkAdapter.subscribeToUrls(listener);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test("a URL opened later reaches the listener", () => {
  const listener = jest.fn();
  nativeLinkAdapter.subscribeToUrls(listener);

  jest.mocked(addEventListener).mock.lastCall?.[1]({ url: INVITE_URL });

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});
