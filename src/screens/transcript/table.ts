import type { ScreenTable } from '../../types/screens';
import { MyGradesScreen } from './MyGradesScreen';
import { ProgramTranscriptsScreen } from './ProgramTranscriptsScreen';
import { StudentTranscriptScreen, TranscriptScreen } from './TranscriptScreen';

export const transcriptScreens = {
  MyGrades: {
    component: MyGradesScreen,
    title: 'transcript.grades.title',
    icon: 'grading',
    roles: ['student'],
    link: '/my-grades',
    menu: 'studies',
  },
  Transcript: {
    component: TranscriptScreen,
    title: 'transcript.title',
    icon: 'description',
    roles: ['student', 'graduate'],
    link: '/transcript',
    menu: 'studies',
    shortcut: true,
  },
  ProgramTranscripts: {
    component: ProgramTranscriptsScreen,
    title: 'transcript.ofProgram',
    icon: 'description',
    roles: ['director'],
    link: '/transcripts',
    menu: 'students',
  },
  StudentTranscript: {
    component: StudentTranscriptScreen,
    title: 'transcript.title',
    icon: 'description',
    roles: ['registrar', 'director'],
    link: '/students/:id/transcript',
  },
} satisfies ScreenTable;
