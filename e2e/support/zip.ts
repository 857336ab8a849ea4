import { type Page, test } from "@playwright/test";
import { execFileSync } from "node:child_process";

import { pressButton } from "./controls";
import { pressShareButton } from "./pdf";

/** Creates and shares the ZIP of the current screen, and returns the directory of its contents. */
export async function extractSharedZip(page: Page): Promise<string> {
  await pressButton(page, "Create ZIP");
  const download = await pressShareButton(page, "Share ZIP");
  const outputDirectory = test.info().outputPath("zip");
  execFileSync("unzip", ["-q", await download.path(), "-d", outputDirectory]);
  return outputDirectory;
}

/** Returns the output of `sha256sum -c`, and throws if any hash differs. */
export function checkHashes(directory: string): string {
  return execFileSync("sha256sum", ["-c", "SHA256SUMS"], {
    cwd: directory,
  }).toString();
}
