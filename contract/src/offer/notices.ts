export const offerNotices = {};
