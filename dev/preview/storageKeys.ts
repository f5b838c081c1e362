export const API_URL_STORAGE_KEY = 'preview_api_url';
export const TOKEN_STORAGE_KEY = 'preview_access_token';
