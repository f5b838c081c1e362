export const DEV_PORTS = { api: 4000, smtp: 4025, metro: 8081, preview: 8082 };
