/** What the provider hands back, for our server to exchange. */
export interface Grant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
  deviceName: string;
}
