import { runInThisContext } from "node:vm";

import { getDeviceTimeZone } from "@/domain/dates";

// Jest gives tests a copy of process.env, and only the real one changes the zone of Date and Intl.
const processEnvironment: NodeJS.ProcessEnv = runInThisContext("process.env");
const initialTimeZone = getDeviceTimeZone();

/** Lasts until the end of the test. */
export function setDeviceTimeZone(timeZone: string) {
  processEnvironment.TZ = timeZone;
}

afterEach(() => setDeviceTimeZone(initialTimeZone));
