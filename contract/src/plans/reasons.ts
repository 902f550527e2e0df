export const plansReasons = {};
