export const DEV_PORTS = { api: 3000, standIns: 3001, smtp: 2525, app: 8081 };
