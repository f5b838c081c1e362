export const API_URL_STORAGE_KEY = 'preview_api_url';
export const TOKEN_STORAGE_KEY = 'preview_access_token';
/** File sources whose permission the preview denies: "camera,photoLibrary". */
export const DENIED_PERMISSIONS_STORAGE_KEY = 'preview_denied_permissions';
