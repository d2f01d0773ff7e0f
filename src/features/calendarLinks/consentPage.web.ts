export const consentPage = {
  device: 'web',
  // The whole page goes: a popup would be blocked, or cut off from us by its opener policy.
  open: async (url: string) => window.location.assign(url),
};
