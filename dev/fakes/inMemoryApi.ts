import type { ServerConfig } from "@/services/api/client";
import { AppError } from "@/services/api/errors";
import type { PushRequest } from "@/types/api";
import { type AxiosAdapter, AxiosError } from "axios";

import { InMemorySyncStore } from "./syncStore";

type FakeRequest = {
  body: unknown;
  query: URLSearchParams;
  pathParameters: string[];
};
type FakeResponse = { status: number; data: unknown };
/** Returns the response body, or throws an AppError to send that error. */
type RouteHandler = (request: FakeRequest) => unknown;

/** An API without a network. It enforces no server rule: tests set the responses that they need. */
export class InMemoryApi implements ServerConfig {
  readonly url = "https://kinlog.example";
  private readonly handlers = new Map<string, RouteHandler>();

  readonly syncStore = new InMemorySyncStore();

  constructor() {
    const { syncStore } = this;
    this.setHandler("POST /sync/push", ({ body }) =>
      syncStore.pushMutations(body as PushRequest),
    );
    this.setHandler("GET /sync/pull", ({ query }) =>
      syncStore.pullChanges(Number(query.get("since"))),
    );
    this.setHandler("PUT /files/{id}", ({ body, pathParameters: [id] }) =>
      syncStore.storeFile(id, body as Uint8Array),
    );
    this.setHandler("GET /files/{id}", ({ pathParameters: [id] }) =>
      syncStore.readFile(id),
    );
  }

  /** `route` has the form "GET /reports/{id}". The handler that was added last takes precedence. */
  setHandler(route: string, handler: RouteHandler): void {
    this.handlers.set(route, handler);
  }

  async handleRequest(
    method: string,
    url: string,
    body: unknown,
  ): Promise<FakeResponse> {
    const { pathname, searchParams } = new URL(url);
    for (const [route, handler] of [...this.handlers].reverse()) {
      const match = `${method} ${pathname}`.match(
        `^${route.replace(/\{\w+\}/g, "([^/]+)")}$`,
      );
      if (!match) continue;
      try {
        return {
          status: 200,
          data: await handler({
            body,
            query: searchParams,
            pathParameters: match.slice(1),
          }),
        };
      } catch (error) {
        if (!(error instanceof AppError) || error.code === "network_error")
          throw error;
        return {
          status: 400,
          data: { code: error.code, detail: error.message },
        };
      }
    }
    return {
      status: 404,
      data: {
        code: "not_found",
        detail: `${method} ${pathname} has no handler`,
      },
    };
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const { method = "get", url = "", data } = config;
    const result = await this.handleRequest(
      method.toUpperCase(),
      url,
      data && JSON.parse(data),
    );
    const response = { ...result, statusText: "", headers: {}, config };
    if (result.status !== 200)
      throw new AxiosError(
        `status=${result.status}`,
        undefined,
        config,
        undefined,
        response,
      );
    return response;
  };
}
