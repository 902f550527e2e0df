export const enrollmentReasons = {};
