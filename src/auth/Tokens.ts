export interface Tokens {
  accessToken?: string;
  refreshToken?: string;
}

export interface TokenStore {
  /** The server keeps the refresh token in an HttpOnly cookie, out of any script's reach. */
  usesCookie: boolean;
  read(): Promise<Tokens>;
  write(tokens: Tokens): Promise<void>;
}
