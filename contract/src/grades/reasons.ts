export const gradesReasons = {};
