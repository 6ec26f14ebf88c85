const TABLE_OPTIONS = 'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin';

export async function up(knex) {
  await knex.raw(`
    CREATE TABLE IF NOT EXISTS view_events (
      id BIGINT AUTO_INCREMENT PRIMARY KEY,
      registry_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
      visitor_hash CHAR(43) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
      viewed_at DATETIME(3) NOT NULL,
      INDEX view_events_by_time (registry_id, viewed_at),
      INDEX view_events_by_visitor (visitor_hash, viewed_at),
      FOREIGN KEY (registry_id) REFERENCES registries (id) ON DELETE CASCADE
    ) ${TABLE_OPTIONS}`);
  await knex.raw(`
    CREATE TABLE IF NOT EXISTS view_counts (
      registry_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
      period_start DATETIME NOT NULL,
      view_count INT NOT NULL,
      new_visitor_count INT NOT NULL,
      PRIMARY KEY (registry_id, period_start),
      FOREIGN KEY (registry_id) REFERENCES registries (id) ON DELETE CASCADE
    ) ${TABLE_OPTIONS}`);
}

export async function down(knex) {
  await knex.schema.dropTableIfExists('view_counts');
  await knex.schema.dropTableIfExists('view_events');
}
