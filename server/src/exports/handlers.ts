import type { exportsRoutes, SheetFormat } from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import type { FileToSend } from '../platform/http/files';
import type { CallerContext, Handlers } from '../platform/http/handler';
import { writeLongSheet } from '../platform/sheets/writeLongSheet';
import type { Contents } from './definition';
import { applications } from './kinds/applications';
import { roster, scores } from './kinds/gradeBook';
import { sections, slots } from './kinds/offer';
import { graduates, students } from './kinds/people';
import { projects } from './kinds/projects';
import { courseReport, lowAverages, roomReport } from './kinds/reports';

function asFile<
  Request extends CallerContext & { query: { format: SheetFormat } },
>(
  read: (request: Request) => Promise<Contents>,
): (request: Request) => Promise<FileToSend> {
  return async request => {
    const { db, language, query } = request;
    const today = await callFunction<string>(db, 'today');
    const { name, ...table } = await read(request);
    return writeLongSheet({
      ...table,
      name: `${name} ${today}`,
      format: query.format,
      language,
    });
  };
}

export const exportsHandlers: Handlers<typeof exportsRoutes> = {
  roster: asFile(roster),
  scores: asFile(scores),
  sections: asFile(sections),
  slots: asFile(slots),
  applications: asFile(applications),
  students: asFile(students),
  graduates: asFile(graduates),
  projects: asFile(projects),
  courseReport: asFile(courseReport),
  roomReport: asFile(roomReport),
  lowAverages: asFile(lowAverages),
};
