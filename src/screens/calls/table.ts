import type { ScreenTable } from '../../types/screens';
import { ApplyToCallScreen } from './ApplyToCallScreen';
import { CallApplicationScreen } from './CallApplicationScreen';
import { CallCandidatesScreen } from './CallCandidatesScreen';
import { EditCallScreen, NewCallScreen } from './CallFormScreens';
import { CallsScreen, ProgramCallsScreen } from './CallListScreens';
import { CallScreen } from './CallScreen';

export const callsScreens = {
  Calls: {
    component: CallsScreen,
    title: 'calls.title',
    icon: 'campaign',
    roles: ['teacher'],
    link: '/teaching-calls',
    menu: 'teaching',
  },
  ProgramCalls: {
    component: ProgramCallsScreen,
    title: 'calls.title',
    icon: 'campaign',
    roles: ['director'],
    link: '/program-calls',
    menu: 'teaching',
  },
  NewCall: {
    component: NewCallScreen,
    title: 'calls.add',
    icon: 'campaign',
    roles: ['director'],
    link: '/teaching-calls/new',
  },
  Call: {
    component: CallScreen,
    title: 'calls.one',
    icon: 'campaign',
    roles: ['director', 'teacher', 'registrar'],
    link: '/teaching-calls/:id',
  },
  EditCall: {
    component: EditCallScreen,
    title: 'calls.edit',
    icon: 'campaign',
    roles: ['director'],
    link: '/teaching-calls/:id/edit',
  },
  CallCandidates: {
    component: CallCandidatesScreen,
    title: 'calls.candidates.title',
    icon: 'groups',
    roles: ['director', 'registrar'],
    link: '/teaching-calls/:id/applications',
  },
  ApplyToCall: {
    component: ApplyToCallScreen,
    title: 'calls.application.apply',
    icon: 'how-to-reg',
    roles: ['teacher'],
    link: '/teaching-calls/:id/apply',
  },
  CallApplication: {
    component: CallApplicationScreen,
    title: 'calls.application.title',
    icon: 'how-to-reg',
    roles: ['director', 'teacher', 'registrar'],
    link: '/call-applications/:id',
  },
} satisfies ScreenTable;
