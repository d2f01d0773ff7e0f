/** React Native reports no key that is pressed outside a text field. */
export const SEARCH_SHORTCUT = '';

export function useSearchShortcut() {}
