import { dropScratch } from '../../dev/database/scratch';

export default function globalTeardown() {
  return dropScratch(JSON.parse(process.env.TEST_SCRATCH));
}
