import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { createNativeAdapters } from "@/services/device/nativeAdapters";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set");

const adapters = createNativeAdapters(apiUrl);

registerRootComponent(() => createElement(App, { adapters }));
