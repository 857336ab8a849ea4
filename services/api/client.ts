import type { AxiosAdapter, AxiosError } from "axios";

import { AppError, createResponseError } from "./errors";
import { type Client, createClient } from "./generated/client";

const REQUEST_TIMEOUT_MS = 30_000;

export type ServerConfig = {
  url: string;
  /** Replaces axios's network transport. */
  httpAdapter?: AxiosAdapter;
};

type Credentials = {
  token: string;
  onUnauthenticated: (error: AppError) => void;
};

export type ApiConnection = {
  /** Pass it to the generated SDK functions, which then throw AppError. */
  client: Client;
  url: string;
  token: string;
};

export function createApiClient(
  server: ServerConfig,
  credentials?: Credentials,
): Client {
  const client = createClient({
    baseURL: server.url,
    adapter: server.httpAdapter,
    auth: credentials?.token,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
  client.instance.interceptors.response.use(
    undefined,
    ({ response, message }: AxiosError) => {
      if (!response) throw new AppError("network_error", message);
      const error = createResponseError(response.status, response.data);
      if (error.code === "unauthenticated" || error.code === "account_erased")
        credentials?.onUnauthenticated(error);
      throw error;
    },
  );
  return client;
}
