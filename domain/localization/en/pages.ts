export const pages = {
  openApp: 'Open in Anyspoke',
} as const;
