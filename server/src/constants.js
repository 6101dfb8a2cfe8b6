export const APPLICATION_ID = 'com.emberbeat.app';
export const PRODUCT_ID = `${APPLICATION_ID}.unlock`;

// The sum of these timeouts must stay below the app's 10 s request timeout.
export const STORE_TIMEOUT_MS = 6000;
export const DATABASE_CONNECT_TIMEOUT_MS = 2000;
export const DATABASE_QUERY_TIMEOUT_MS = 1500;
