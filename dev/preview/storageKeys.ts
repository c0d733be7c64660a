/** What the preview keeps in localStorage. The end-to-end tests fill these in before it starts. */
export const TOKEN_KEY = 'preview/token';
export const API_URL_KEY = 'preview/apiUrl';
export const PRINTER_URL_KEY = 'preview/printerUrl';
export const STARTS_OFFLINE_KEY = 'preview/startsOffline';
