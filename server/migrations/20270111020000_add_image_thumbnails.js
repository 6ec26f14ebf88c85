export async function up(knex) {
  await knex.raw('ALTER TABLE images ADD COLUMN thumbnail_webp MEDIUMBLOB');
  await knex.raw('UPDATE images SET thumbnail_webp = card_webp');
  await knex.raw('ALTER TABLE images MODIFY thumbnail_webp MEDIUMBLOB NOT NULL');
}

export async function down(knex) {
  await knex.raw('ALTER TABLE images DROP COLUMN thumbnail_webp');
}
