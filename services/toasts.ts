import { toast } from "sonner-native";

import { getErrorMessage } from "./api/errorMessages";
import { AppError } from "./api/errors";
import { logError } from "./logger";

export function showErrorToast(error: unknown): void {
  if (!(error instanceof AppError)) logError("userAction", error);
  toast.error(getErrorMessage(error));
}
