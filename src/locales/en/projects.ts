export const projects = {
  title: 'Projects',
  one: 'Project',
  add: 'New project',
  edit: 'Edit project',
  amend: 'Change budget or dates',
  saved: 'Project saved',
  search: 'Title or leader',
  returned: 'Returned: {{comment}}',
  locked: 'You cannot change this project now.',
  reasonHint: 'The change goes in the history, and the leader is told.',
  progress_one: '{{done}} of {{count}} deliverable',
  progress_other: '{{done}} of {{count}} deliverables',
  next: 'Next deliverable ·',
  empty: {
    teacher:
      'Draft a research or extension project, and submit it when it is ready.',
    research_officer: 'Projects show here once their leaders submit them.',
    student:
      'To join a research or extension project, ask the teacher who leads it.',
    filtered: 'No project fits these filters. Try others.',
  },
  delete: {
    action: 'Delete draft',
    summary: 'The draft and its deliverables are deleted.',
    done: 'Draft deleted',
  },
  budget: {
    example: 'For example, {{amount}}',
    read: 'It will be saved as {{amount}}',
    research: 'Research budgets',
    extension: 'Extension budgets',
    none: 'They add up here as projects are submitted.',
  },
  members: {
    team: 'Team',
    leader: '{{name}} (leader)',
    add: 'Add a member',
    change: 'Change members',
    hint: 'They are told, and can read the project.',
    who: 'Who joins?',
    search: 'Name and surname',
    more: 'There may be more. Type more of the name.',
    searchHint:
      "Type at least three letters of a teacher's or a student's name.",
  },
  agenda: {
    title: 'Open deliverables',
    empty: 'The deliverables of approved and active projects show here.',
  },
  deadlines: {
    title: 'Deliverables',
    one: 'Deliverable',
    add: 'Add a deliverable',
    hint: 'From approval on, the leader is reminded of each date.',
    none: 'It has no deliverables.',
    example: 'Progress report',
    done: 'Delivered · was due {{date}}',
    saved: 'Deliverable saved',
    delete: 'Delete deliverable',
    deleted: 'Deliverable deleted',
    unmet_one: '{{count}} deliverable is still open',
    unmet_other: '{{count}} deliverables are still open',
  },
  log: {
    fields: {
      type: 'Type',
      objective: 'Objective',
      memberIds: 'Members',
      budget: 'Budget',
    },
    values: {
      type: {
        research: 'Research',
        extension: 'Extension',
      },
    },
  },
};
