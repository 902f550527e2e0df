import type { ScreenTable } from '../../types/screens';
import { EditStudentRecordScreen } from './EditStudentRecordScreen';
import { InstitutionScreen } from './InstitutionScreen';
import { NewStudentRecordScreen } from './NewStudentRecordScreen';
import { ProgramListScreen } from './ProgramListScreen';
import { NewProgramScreen, ProgramScreen } from './ProgramScreen';
import { NewRoomScreen, RoomScreen } from './RoomScreen';
import { RoomsScreen } from './RoomsScreen';
import { StudentRecordScreen } from './StudentRecordScreen';
import { StudentRecordsScreen } from './StudentRecordsScreen';
import { EditTermScreen, NewTermScreen } from './TermFormScreens';
import { TermScreen } from './TermScreen';
import { TermsScreen } from './TermsScreen';

const roles = ['registrar'] as const;
const students = { roles, icon: 'badge' } as const;
const terms = { roles, icon: 'date-range' } as const;
const programs = { roles, icon: 'school' } as const;
const rooms = { roles, icon: 'meeting-room' } as const;

export const registryScreens = {
  StudentRecords: {
    ...students,
    component: StudentRecordsScreen,
    title: 'registry.students.title',
    link: '/students',
    menu: 'students',
    shortcut: true,
  },
  NewStudentRecord: {
    ...students,
    component: NewStudentRecordScreen,
    title: 'registry.students.add',
    link: '/students/new',
  },
  StudentRecord: {
    ...students,
    component: StudentRecordScreen,
    title: 'registry.students.record',
    link: '/students/:id',
  },
  EditStudentRecord: {
    ...students,
    component: EditStudentRecordScreen,
    title: 'registry.students.record',
    link: '/students/:id/edit',
  },
  Terms: {
    ...terms,
    component: TermsScreen,
    title: 'registry.terms.title',
    link: '/terms',
    menu: 'program',
    shortcut: true,
  },
  NewTerm: {
    ...terms,
    component: NewTermScreen,
    title: 'registry.terms.add',
    link: '/terms/new',
  },
  Term: {
    ...terms,
    component: TermScreen,
    title: 'registry.term',
    link: '/terms/:id',
  },
  EditTerm: {
    ...terms,
    component: EditTermScreen,
    title: 'registry.term',
    link: '/terms/:id/edit',
  },
  Programs: {
    ...programs,
    component: ProgramListScreen,
    title: 'registry.programs.title',
    link: '/programs',
    menu: 'registry',
  },
  NewProgram: {
    ...programs,
    component: NewProgramScreen,
    title: 'registry.programs.add',
    link: '/programs/new',
  },
  Program: {
    ...programs,
    component: ProgramScreen,
    title: 'registry.program',
    link: '/programs/:id',
  },
  Rooms: {
    ...rooms,
    component: RoomsScreen,
    title: 'registry.rooms.title',
    link: '/rooms',
    menu: 'registry',
  },
  NewRoom: {
    ...rooms,
    component: NewRoomScreen,
    title: 'registry.rooms.add',
    link: '/rooms/new',
  },
  Room: {
    ...rooms,
    component: RoomScreen,
    title: 'registry.room',
    link: '/rooms/:id',
  },
  Institution: {
    roles,
    icon: 'account-balance',
    component: InstitutionScreen,
    title: 'registry.institution.title',
    link: '/institution',
    menu: 'registry',
  },
} satisfies ScreenTable;
