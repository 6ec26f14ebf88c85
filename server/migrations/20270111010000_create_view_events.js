// `is_first_view` marks a visitor's first row, so counting unique visitors needs no DISTINCT over the hashes.
export async function up(knex) {
  await knex.raw(`
    CREATE TABLE IF NOT EXISTS view_events (
      id BIGINT AUTO_INCREMENT PRIMARY KEY,
      registry_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
      visitor_hash CHAR(43) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
      is_first_view BOOLEAN NOT NULL DEFAULT FALSE,
      viewed_at DATETIME(3) NOT NULL,
      INDEX view_events_by_time (registry_id, viewed_at, is_first_view),
      INDEX view_events_by_visitor (visitor_hash, viewed_at),
      FOREIGN KEY (registry_id) REFERENCES registries (id) ON DELETE CASCADE
    ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin`);
}

export async function down(knex) {
  await knex.schema.dropTableIfExists('view_events');
}
