import type { Download, Page } from "@playwright/test";
import { execFileSync } from "node:child_process";

import { pressButton } from "./controls";

/** The browser preview downloads what a phone would pass to the share sheet. */
export async function pressShareButton(
  page: Page,
  name: string,
): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, name),
  ]);
  return download;
}

/** Shares the PDF on the preview screen and returns its text in reading order, with whitespace collapsed. */
export async function readSharedPdfText(page: Page): Promise<string> {
  const download = await pressShareButton(page, "Share PDF");
  const output = execFileSync("pdftotext", [
    "-layout",
    await download.path(),
    "-",
  ]);
  return output.toString().replace(/\s+/g, " ");
}
