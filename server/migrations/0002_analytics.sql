CREATE TABLE analytics_counters (
    utc_day DATE NOT NULL,
    event_name VARCHAR(64) NOT NULL,
    event_count BIGINT NOT NULL,
    PRIMARY KEY (utc_day, event_name)
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
