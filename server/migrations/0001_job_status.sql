-- Instants are Unix milliseconds in every table: DATETIME(3) rounds on MySQL and truncates on MariaDB.
CREATE TABLE job_status (
    job_id VARCHAR(128) NOT NULL PRIMARY KEY,
    last_attempt_at BIGINT NOT NULL,
    last_success_at BIGINT,
    last_error TEXT
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
