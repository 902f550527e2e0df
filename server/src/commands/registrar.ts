import { email } from '@aulario/contract';
import { nameRegistrar } from '../people/nameRegistrar';
import {
  openPool,
  ownerLogin,
  queryBuilder,
} from '../platform/database/connections';
import { prepareDatabase } from '../platform/database/prepare';
import { runCommand } from './runCommand';

runCommand(async settings => {
  const address = email.safeParse(process.argv[2]);
  if (!address.success) {
    throw new Error(
      'Give an e-mail address: npm run registrar -w server -- name@example.edu',
    );
  }
  await prepareDatabase(settings);
  const db = queryBuilder(openPool(ownerLogin(settings), console.error));
  await nameRegistrar(db, address.data);
  await db.destroy();
  console.log(
    `${address.data} is a registrar, and can sign in with an e-mailed code.`,
  );
});
