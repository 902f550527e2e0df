export const gradesNotices = {};
