CREATE TABLE feed_status (
    feed_id VARCHAR(80) NOT NULL PRIMARY KEY,
    updated_at BIGINT NOT NULL,
    is_complete BOOLEAN NOT NULL,
    content_digest BIGINT
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- Rows are immutable: hazard_key is a digest of the feed id and the content.
CREATE TABLE hazards (
    hazard_key BIGINT NOT NULL PRIMARY KEY,
    feed_id VARCHAR(80) NOT NULL,
    -- The public id has no length limit, so its digest is indexed instead.
    id_digest BIGINT NOT NULL,
    -- message_key and expires_at are set for official alerts only.
    message_key BIGINT,
    expires_at BIGINT,
    west DOUBLE NOT NULL,
    south DOUBLE NOT NULL,
    east DOUBLE NOT NULL,
    north DOUBLE NOT NULL,
    -- HazardDetails as JSON.
    details MEDIUMTEXT NOT NULL,
    INDEX hazards_by_feed (feed_id, message_key),
    INDEX hazards_by_id (id_digest),
    INDEX hazards_by_extent (south, north, west, east)
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- One row per DetailLevel. A hazard at a single point has none.
CREATE TABLE hazard_areas (
    hazard_key BIGINT NOT NULL,
    detail_level TINYINT NOT NULL,
    -- The coordinates of a GeoJSON MultiPolygon.
    coordinates MEDIUMTEXT NOT NULL,
    PRIMARY KEY (hazard_key, detail_level),
    FOREIGN KEY (hazard_key) REFERENCES hazards (hazard_key) ON DELETE CASCADE
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The update chains of CAP feeds. A row outlives its hazards.
CREATE TABLE cap_messages (
    feed_id VARCHAR(80) NOT NULL,
    message_key BIGINT NOT NULL,
    -- MessageRecord as JSON.
    record TEXT NOT NULL,
    PRIMARY KEY (feed_id, message_key)
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- Both point tables are ordered by latitude within a feed, so that a box is one range scan.
CREATE TABLE fire_detections (
    feed_id VARCHAR(80) NOT NULL,
    lat DOUBLE NOT NULL,
    lon DOUBLE NOT NULL,
    detected_at BIGINT NOT NULL,
    power_mw DOUBLE NOT NULL,
    PRIMARY KEY (feed_id, lat, lon, detected_at)
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE lightning_strikes (
    feed_id VARCHAR(80) NOT NULL,
    lat DOUBLE NOT NULL,
    lon DOUBLE NOT NULL,
    struck_at BIGINT NOT NULL,
    PRIMARY KEY (feed_id, lat, lon, struck_at),
    INDEX lightning_strikes_by_time (struck_at)
) CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
