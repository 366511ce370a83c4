export const API_URL = window.location.origin;

/** Follows the browser's text size, as a phone follows its own setting. */
export const TYPE_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
