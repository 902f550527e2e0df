// All that a stranger to every record may reach. The sweeps fail on anything else.

/** The published catalog, calls for teachers, and the roll of graduates without contact details. */
export const RELATIONS = [
  'catalog_course_details',
  'course_details',
  'courses',
  'due_work_plan_details',
  'elective_groups',
  'graduate_details',
  'graduates',
  'institution',
  'open_process_details',
  'plan_details',
  'process_details',
  'process_version_details',
  'process_versions',
  'processes',
  'program_details',
  'programs',
  'questionnaires',
  'registration_details',
  'requisites',
  'rooms',
  'section_choice_details',
  'section_co_teachers',
  'sections',
  'slots',
  'study_plans',
  'teaching_call_details',
  'teaching_call_summaries',
  'teaching_calls',
  'term_details',
  'terms',
];

export const FUNCTIONS = ['app.person_name', 'app.start_request'];

export const READS = [
  'GET /graduates',
  'GET /graduates/:id',
  'GET /graduates/export',
  'GET /graduates/years',
  'GET /plans',
  'GET /plans/:id',
  'GET /programs',
  'GET /programs/:id',
  'GET /programs/:id/courses',
  'GET /rooms',
  'GET /rooms/:id',
  'GET /sections',
  'GET /teaching-calls',
  'GET /teaching-calls/:id',
  'GET /terms',
  'GET /terms/:id',
  'GET /terms/:id/questions',
  // Any director looks up teachers, and when they and the rooms are booked.
  'GET /users',
  'POST /section-proposals/candidates',
  'POST /section-proposals/check',
  // Any director learns how many teachers have no home program.
  'GET /work-plans/filings/counts',
];

/** These make or change only the caller's own records. */
export const WRITES = [
  'DELETE /me/application-draft',
  'DELETE /me/calendar',
  'DELETE /sections/:id/waitlist',
  'PATCH /me',
  'POST /auth/sign-out',
  'POST /me/calendar',
  'POST /moves',
  'POST /notifications/read',
  'POST /projects',
  'POST /requests',
  'POST /teaching-calls/:id/applications',
  'POST /work-plans',
  'PUT /me/application-draft',
  'PUT /me/password',
];
