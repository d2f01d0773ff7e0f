import type { Tokens, TokenStore } from './Tokens';

let held: Tokens = {};

export const tokenStore: TokenStore = {
  usesCookie: true,
  read: async () => held,
  async write(tokens) {
    held = tokens;
  },
};
