import "@expo/metro-runtime";
import "./browser/preview.css";

import { App } from "@/app/App";
import { registerRootComponent } from "expo";

import { createBrowserAdapters } from "./browser/adapters";
import { API_PORT } from "./ports";

// Playwright stores the address of the server that it started.
const adapters = createBrowserAdapters(
  localStorage.getItem("apiUrl") ?? `http://127.0.0.1:${API_PORT}`,
);

registerRootComponent(() => <App adapters={adapters} />);
