// The default of `reference_check_at` is in the past, so the next cleanup checks a new image.
export async function up(knex) {
  await knex.raw(`
    ALTER TABLE images
      ADD COLUMN reference_check_at DATETIME(3) NOT NULL DEFAULT '2000-01-01',
      ADD COLUMN was_unreferenced BOOLEAN NOT NULL DEFAULT FALSE,
      ADD INDEX images_by_reference_check (reference_check_at)`);
  await knex.raw(`
    ALTER TABLE registries
      ADD COLUMN is_erased BOOLEAN NOT NULL DEFAULT FALSE,
      ADD INDEX registries_by_deletion (is_erased, deleted_at)`);
}

export async function down(knex) {
  await knex.raw(
    'ALTER TABLE images DROP INDEX images_by_reference_check, DROP reference_check_at, DROP was_unreferenced',
  );
  await knex.raw('ALTER TABLE registries DROP INDEX registries_by_deletion, DROP is_erased');
}
