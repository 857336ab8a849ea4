import { screen } from "@testing-library/react-native";

import type { PickedFile } from "@/types/files";

import { createCategory } from "./incidentRecords";
import {
  pressButton,
  pressControl,
  pressElement,
  renderSignedInApp,
} from "./renderApp";

type RenderOptions = Parameters<typeof renderSignedInApp>[0];
type RenderedApp = Awaited<ReturnType<typeof renderSignedInApp>>;

export async function openTimeline(options?: RenderOptions) {
  const app = await renderSignedInApp(options);
  await pressControl("tab", "Timeline");
  return app;
}

export async function openNewIncident(options?: RenderOptions) {
  const app = await openTimeline({ seedRecords: createCategory, ...options });
  await pressButton("New incident");
  return app;
}

export async function openOnlyIncident(options?: RenderOptions) {
  const app = await openTimeline(options);
  await pressElement(await screen.findByTestId("incident-card"));
  return app;
}

export async function selectRequiredFields() {
  await pressControl("radio", "Late handover");
  await pressControl("radio", "3 Moderate");
}

export async function saveAndOpenDetail() {
  await pressButton("Save");
  await screen.findByRole("button", { name: "Edit incident" });
}

export async function attachFiles(
  { adapters }: RenderedApp,
  files: PickedFile[],
) {
  adapters.media.pickDocuments = async () => files;
  await pressButton("Add evidence");
  await pressButton("Choose a file");
  await screen.findByRole("button", { name: `Open ${files[0].fileName}` });
}
