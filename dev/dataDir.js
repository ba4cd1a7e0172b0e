import path from "node:path";

export const DEV_DATA_DIR = path.join(import.meta.dirname, ".data");
