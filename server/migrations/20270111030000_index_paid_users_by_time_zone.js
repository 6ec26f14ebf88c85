// Every process lists the paid users' time zones, and then the paid users of each, twice a minute.
export async function up(knex) {
  await knex.raw(`
    ALTER TABLE users
      DROP INDEX premium_until,
      ADD INDEX users_by_premium (premium_until, time_zone),
      ADD INDEX users_by_time_zone (time_zone, premium_until, last_summary_at)`);
}

export async function down(knex) {
  await knex.raw(
    'ALTER TABLE users DROP INDEX users_by_premium, DROP INDEX users_by_time_zone, ADD INDEX (premium_until)',
  );
}
