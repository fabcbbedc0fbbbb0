export const DEMO_OWNER = { email: "olivia@example.com", password: "virada-demo" };
