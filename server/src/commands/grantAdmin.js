import { parseDatabaseConfig } from '../config.js';
import { createPool } from '../database/pool.js';
import { emailSchema } from '../lib/schemas.js';
import { grantAdminByEmail } from '../modules/admin/repository.js';

const { data: email } = emailSchema.safeParse(process.argv[2]);
if (!email) {
  console.error('Usage: npm run grant-admin -- <email of an existing account>');
  process.exit(2);
}

const pool = createPool(parseDatabaseConfig(process.env));
const hasAccount = await grantAdminByEmail(pool, email);
await pool.end();

if (hasAccount) {
  console.log(`${email} is a platform admin`);
} else {
  console.error(`No account has the email ${email}; sign up in the app first`);
  process.exitCode = 1;
}
