import { DateTime } from 'luxon';
import { findUser, updateUser } from '../account/userRepository.js';
import { normalizeEmail } from '../account/userService.js';
import { StartupError } from '../common/errors.js';
import { readDatabaseUrl } from '../config.js';
import { createDatabase } from '../database/createDatabase.js';
import { explainDatabaseError } from '../database/databaseErrors.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run premium:grant -- EMAIL YYYY-MM-DD';

function parseArguments(commandArguments) {
  if (commandArguments.length !== 2) throw new StartupError(USAGE);
  const [email, dateText] = commandArguments;
  const lastDay = DateTime.fromFormat(dateText, 'yyyy-MM-dd', { zone: 'utc' });
  if (!lastDay.isValid) throw new StartupError(`"${dateText}" is not a calendar date. ${USAGE}`);
  return { email: normalizeEmail(email), lastDay };
}

/** Replaces `premiumUntil` with the end of `lastDay` in the user's time zone, so a past date revokes the tier. */
async function grantPremium(database, { email, lastDay }) {
  const user = await findUser(database, { email, deletionRequestedAt: null });
  if (!user) throw new StartupError(`No account has the address ${email}. The user must sign in once first.`);

  const premiumUntil = lastDay.setZone(user.timeZone, { keepLocalTime: true }).endOf('day').toJSDate();
  await updateUser(database, user.id, { premiumUntil });
  const previousValue = user.premiumUntil?.toISOString() ?? 'not set';
  console.log(`premiumUntil of ${email} is now ${premiumUntil.toISOString()} (was ${previousValue}).`);
}

await runCommand(async () => {
  const grant = parseArguments(process.argv.slice(2));
  const databaseUrl = readDatabaseUrl(process.env);
  const database = createDatabase(databaseUrl);
  try {
    await grantPremium(database, grant);
  } catch (error) {
    throw explainDatabaseError(error, databaseUrl);
  } finally {
    await database.destroy();
  }
});
