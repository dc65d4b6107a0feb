export const serviceGlyphs = {
  complaint: 'message-alert-outline',
  travelBan: 'airplane-takeoff',
  detainee: 'account-search-outline',
} as const;
