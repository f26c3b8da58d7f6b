import { vi } from "vitest";

// Files share a process, and `unstubEnvs` would leave the last test's time zone to the next file's top level.
vi.unstubAllEnvs();
