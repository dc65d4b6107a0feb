export const serviceIcons = {
  complaint: 'message-alert-outline',
  travelBan: 'airplane-takeoff',
  detainee: 'account-search-outline',
} as const;
