CREATE TABLE installations (
    installation_id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    token_hash BINARY(32) NOT NULL UNIQUE,
    last_seen_at BIGINT NOT NULL,
    INDEX installations_by_activity (last_seen_at)
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE subscriptions (
    subscription_id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    installation_id BIGINT NOT NULL,
    location_id VARCHAR(64) NOT NULL,
    lat DOUBLE NOT NULL,
    lon DOUBLE NOT NULL,
    official BOOLEAN NOT NULL,
    lightning_km INT,
    language VARCHAR(64),
    UNIQUE subscriptions_by_installation (installation_id, location_id),
    FOREIGN KEY (installation_id) REFERENCES installations (installation_id) ON DELETE CASCADE
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- One row for each official alert that covers a subscription. It is deleted with either.
CREATE TABLE alert_outbox (
    hazard_key BIGINT NOT NULL,
    subscription_id BIGINT NOT NULL,
    PRIMARY KEY (hazard_key, subscription_id),
    FOREIGN KEY (hazard_key) REFERENCES hazards (hazard_key) ON DELETE CASCADE,
    FOREIGN KEY (subscription_id) REFERENCES subscriptions (subscription_id) ON DELETE CASCADE
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE lightning_outbox (
    event_id BIGINT NOT NULL PRIMARY KEY,
    subscription_id BIGINT NOT NULL,
    -- The position of the subscription at created_at.
    lat DOUBLE NOT NULL,
    lon DOUBLE NOT NULL,
    distance_km DOUBLE NOT NULL,
    struck_at BIGINT NOT NULL,
    created_at BIGINT NOT NULL,
    feed_id VARCHAR(80) NOT NULL,
    FOREIGN KEY (subscription_id) REFERENCES subscriptions (subscription_id) ON DELETE CASCADE
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The highest level of each event that an installation has shown.
CREATE TABLE acknowledgements (
    installation_id BIGINT NOT NULL,
    event_id BIGINT NOT NULL,
    escalation_level TINYINT UNSIGNED NOT NULL,
    acknowledged_at BIGINT NOT NULL,
    PRIMARY KEY (installation_id, event_id),
    INDEX acknowledgements_by_time (acknowledged_at),
    FOREIGN KEY (installation_id) REFERENCES installations (installation_id) ON DELETE CASCADE
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- Its only row is a readers-writer lock; see src/alerts/outbox_lock.rs.
CREATE TABLE outbox_lock (lock_id TINYINT NOT NULL PRIMARY KEY);
INSERT INTO outbox_lock (lock_id) VALUES (1);
