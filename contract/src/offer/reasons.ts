export const offerReasons = {};
