import { logger as loggerFactory } from "react-native-logs";

const logger = loggerFactory.createLogger({ severity: "warn" });

/** Logs the error's type only, since its message can hold record content or a token. */
export function logError(operationName: string, error: unknown): void {
  logger.warn(
    `${operationName} failed with ${error instanceof Error ? error.name : typeof error}`,
  );
}
