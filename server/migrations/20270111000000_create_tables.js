// The binary collation keeps slugs, hashes and e-mail addresses case- and accent-sensitive.
const TABLE_OPTIONS = 'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin';
const UUID = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';
const HASH = 'CHAR(43) CHARACTER SET ascii COLLATE ascii_bin';

const TABLES = {
  users: `
    id ${UUID} PRIMARY KEY,
    email VARCHAR(254) NOT NULL UNIQUE,
    display_name VARCHAR(60),
    locale VARCHAR(2) NOT NULL,
    time_zone VARCHAR(64) NOT NULL DEFAULT 'UTC',
    premium_until DATETIME(3),
    notify_item_given BOOLEAN NOT NULL DEFAULT TRUE,
    notify_daily_summary BOOLEAN NOT NULL DEFAULT TRUE,
    last_summary_at DATETIME(3),
    field_edit_times JSON,
    created_at DATETIME(3) NOT NULL,
    deletion_requested_at DATETIME(3),
    INDEX (premium_until)`,
  sign_in_requests: `
    email VARCHAR(254) PRIMARY KEY,
    code_hash ${HASH} NOT NULL,
    token_hash ${HASH} NOT NULL UNIQUE,
    locale VARCHAR(2) NOT NULL,
    attempt_count INT NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    INDEX (expires_at)`,
  sessions: `
    token_hash ${HASH} PRIMARY KEY,
    user_id ${UUID} NOT NULL,
    last_used_at DATETIME(3) NOT NULL,
    INDEX (last_used_at),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE`,
  push_tokens: `
    token VARCHAR(512) PRIMARY KEY,
    platform VARCHAR(16) NOT NULL,
    session_token_hash ${HASH} NOT NULL UNIQUE,
    FOREIGN KEY (session_token_hash) REFERENCES sessions (token_hash) ON DELETE CASCADE`,
  purchases: `
    id VARCHAR(255) PRIMARY KEY,
    user_id ${UUID} NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE`,
  registries: `
    id ${UUID} PRIMARY KEY,
    creator_id ${UUID} NOT NULL,
    title VARCHAR(80) NOT NULL,
    baby_name VARCHAR(60),
    due_date DATE,
    welcome VARCHAR(500),
    share_slug VARCHAR(22) NOT NULL UNIQUE,
    show_giver_names BOOLEAN NOT NULL DEFAULT FALSE,
    show_baby_name BOOLEAN NOT NULL DEFAULT FALSE,
    status VARCHAR(16) NOT NULL DEFAULT 'active',
    delivery_details VARCHAR(500),
    payment_instructions VARCHAR(500),
    birth_date DATE,
    birth_message VARCHAR(500),
    birth_photo_id ${UUID},
    version INT NOT NULL DEFAULT 1,
    field_edit_times JSON,
    created_at DATETIME(3) NOT NULL,
    updated_at DATETIME(3) NOT NULL,
    deleted_at DATETIME(3),
    FOREIGN KEY (creator_id) REFERENCES users (id) ON DELETE CASCADE`,
  registry_owners: `
    registry_id ${UUID} NOT NULL,
    user_id ${UUID} NOT NULL,
    hide_claims BOOLEAN NOT NULL DEFAULT FALSE,
    field_edit_times JSON,
    PRIMARY KEY (registry_id, user_id),
    FOREIGN KEY (registry_id) REFERENCES registries (id) ON DELETE CASCADE,
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE`,
  invitations: `
    id ${UUID} PRIMARY KEY,
    registry_id ${UUID} NOT NULL UNIQUE,
    email VARCHAR(254) NOT NULL,
    created_at DATETIME(3) NOT NULL,
    INDEX (email),
    FOREIGN KEY (registry_id) REFERENCES registries (id) ON DELETE CASCADE`,
  images: `
    id ${UUID} PRIMARY KEY,
    registry_id ${UUID} NOT NULL,
    card_webp MEDIUMBLOB NOT NULL,
    detail_webp MEDIUMBLOB NOT NULL,
    created_at DATETIME(3) NOT NULL,
    FOREIGN KEY (registry_id) REFERENCES registries (id) ON DELETE CASCADE`,
  items: `
    id ${UUID} PRIMARY KEY,
    registry_id ${UUID} NOT NULL,
    name VARCHAR(120) NOT NULL,
    source_url VARCHAR(2048),
    image_url VARCHAR(2048),
    copied_image_id ${UUID},
    photo_id ${UUID},
    price INT,
    currency VARCHAR(3) NOT NULL,
    suggested_budget INT,
    quantity_wanted INT NOT NULL DEFAULT 1,
    note VARCHAR(500),
    category VARCHAR(16) NOT NULL DEFAULT 'other',
    position INT NOT NULL,
    is_must_have BOOLEAN NOT NULL DEFAULT FALSE,
    accepts_second_hand BOOLEAN NOT NULL DEFAULT FALSE,
    is_group_gift BOOLEAN NOT NULL DEFAULT FALSE,
    field_edit_times JSON,
    created_at DATETIME(3) NOT NULL,
    deleted_at DATETIME(3),
    INDEX (registry_id, deleted_at, position),
    FOREIGN KEY (registry_id) REFERENCES registries (id) ON DELETE CASCADE`,
  claims: `
    id ${UUID} PRIMARY KEY,
    registry_id ${UUID} NOT NULL,
    item_id ${UUID} NOT NULL,
    source VARCHAR(16) NOT NULL,
    guest_token_hash ${HASH},
    giver_name VARCHAR(60),
    message VARCHAR(500),
    contact VARCHAR(200),
    quantity INT NOT NULL,
    amount INT,
    is_received BOOLEAN NOT NULL DEFAULT FALSE,
    is_thanked BOOLEAN NOT NULL DEFAULT FALSE,
    field_edit_times JSON,
    created_at DATETIME(3) NOT NULL,
    cancelled_at DATETIME(3),
    INDEX (registry_id, guest_token_hash),
    FOREIGN KEY (registry_id) REFERENCES registries (id) ON DELETE CASCADE,
    FOREIGN KEY (item_id) REFERENCES items (id) ON DELETE CASCADE`,
  checklist_entries: `
    id ${UUID} PRIMARY KEY,
    user_id ${UUID} NOT NULL,
    category VARCHAR(16) NOT NULL,
    label VARCHAR(120),
    template_key VARCHAR(64),
    done BOOLEAN NOT NULL DEFAULT FALSE,
    linked_item_id ${UUID},
    position INT NOT NULL,
    field_edit_times JSON,
    deleted_at DATETIME(3),
    UNIQUE (user_id, template_key),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE`,
  jobs: `
    id BIGINT AUTO_INCREMENT PRIMARY KEY,
    type VARCHAR(64) NOT NULL,
    payload JSON NOT NULL,
    deduplication_key VARCHAR(255) UNIQUE,
    attempt_count INT NOT NULL DEFAULT 0,
    run_at DATETIME(3) NOT NULL,
    finished_at DATETIME(3),
    INDEX (finished_at, run_at)`,
  // rate-limiter-flexible dictates these columns and their order.
  rate_limits: `
    \`key\` VARCHAR(255) PRIMARY KEY,
    points INT NOT NULL DEFAULT 0,
    expire BIGINT UNSIGNED,
    INDEX (expire)`,
};

export async function up(knex) {
  for (const [name, columns] of Object.entries(TABLES)) {
    await knex.raw(`CREATE TABLE IF NOT EXISTS ${name} (${columns}) ${TABLE_OPTIONS}`);
  }
}

export async function down(knex) {
  for (const name of Object.keys(TABLES).reverse()) {
    await knex.schema.dropTableIfExists(name);
  }
}
