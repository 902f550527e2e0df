import { buildPreview } from '../../../dev/preview/builtPreview';
import prepareDatabases from '../../server/globalSetup';

export default async function globalSetup() {
  await prepareDatabases();
  await buildPreview();
}
