/** Keyturn's mark on a 64-unit square: a house whose door is a keyhole. */
export const MARK = {
  path:
    'M29.4 12.2a4 4 0 0 1 5.2 0l15 12.9a4 4 0 0 1 1.4 3V47a4 4 0 0 1-4 4H17a4 4 0 0 1-4-4V28.1a4 4 0 0 1 1.4-3z' +
    'M32 25a6 6 0 0 0-2.7 11.36L27.8 43.8a1 1 0 0 0 1 1.2h6.4a1 1 0 0 0 1-1.2l-1.5-7.44A6 6 0 0 0 32 25z',
  ink: '#ffffff',
  from: '#10b981',
  to: '#047857',
};
