-- A database in released format 1. Every later version must open it, so never edit this file.

PRAGMA user_version = 1;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  mode TEXT NOT NULL CHECK (mode IN ('delayed', 'simultaneous')),
  delay_sec REAL NOT NULL CHECK (delay_sec BETWEEN 0.5 AND 10),
  speed REAL NOT NULL CHECK (speed BETWEEN 0.5 AND 1.5),
  advance TEXT NOT NULL CHECK (advance IN ('auto', 'manual')),
  feedback_enabled INTEGER NOT NULL CHECK (feedback_enabled IN (0, 1)),
  onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
  text_visibility TEXT NOT NULL CHECK (text_visibility IN ('full', 'partial', 'hidden'))
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  scenario_id TEXT NOT NULL,
  scenario_title TEXT NOT NULL,
  scenario_category TEXT NOT NULL
    CHECK (scenario_category IN ('job_interview', 'workplace', 'travel', 'everyday')),
  session_type TEXT NOT NULL CHECK (session_type IN ('full', 'retry')),
  started_at TEXT NOT NULL,
  local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
  mode_at_start TEXT NOT NULL CHECK (mode_at_start IN ('delayed', 'simultaneous')),
  speed_at_start REAL NOT NULL CHECK (speed_at_start BETWEEN 0.5 AND 1.5),
  advance TEXT NOT NULL CHECK (advance IN ('auto', 'manual')),
  status TEXT NOT NULL DEFAULT 'in_progress'
    CHECK (status IN ('in_progress', 'completed', 'abandoned')),
  ended_at TEXT,
  avg_score REAL CHECK (avg_score BETWEEN 0 AND 100),
  active_ms INTEGER NOT NULL DEFAULT 0 CHECK (active_ms >= 0),
  playable_line_count INTEGER CHECK (playable_line_count >= 0),
  is_fully_scored INTEGER NOT NULL DEFAULT 0 CHECK (is_fully_scored IN (0, 1)),
  CHECK ((status = 'in_progress') = (ended_at IS NULL)),
  CHECK (is_fully_scored = 0 OR status = 'completed')
) STRICT;

CREATE INDEX sessions_by_start ON sessions (started_at, id);

CREATE INDEX sessions_by_date ON sessions (local_date, status);

CREATE INDEX sessions_by_scenario ON sessions (scenario_id, local_date);

CREATE INDEX sessions_in_progress ON sessions (started_at) WHERE status = 'in_progress';

CREATE INDEX sessions_best_by_scenario ON sessions (scenario_id, avg_score)
  WHERE session_type = 'full' AND is_fully_scored = 1;

CREATE INDEX sessions_best_by_category ON sessions (scenario_category, avg_score)
  WHERE session_type = 'full' AND is_fully_scored = 1;

CREATE TABLE line_attempts (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  line_id TEXT NOT NULL,
  line_order INTEGER NOT NULL CHECK (line_order >= 1),
  line_text TEXT NOT NULL,
  attempt_no INTEGER NOT NULL CHECK (attempt_no >= 1),
  mode TEXT NOT NULL CHECK (mode IN ('delayed', 'simultaneous')),
  speed REAL NOT NULL CHECK (speed BETWEEN 0.5 AND 1.5),
  delay_sec REAL NOT NULL CHECK (delay_sec BETWEEN 0.5 AND 10),
  recognized_text TEXT,
  score INTEGER CHECK (score BETWEEN 0 AND 100),
  created_at TEXT NOT NULL,
  UNIQUE (session_id, line_id, attempt_no)
) STRICT;

CREATE INDEX line_attempts_with_speech ON line_attempts (created_at) WHERE recognized_text <> '';

CREATE TABLE word_scores (
  attempt_id TEXT NOT NULL REFERENCES line_attempts (id) ON DELETE CASCADE,
  word_index INTEGER NOT NULL CHECK (word_index >= 0),
  id TEXT NOT NULL,
  expected TEXT NOT NULL,
  heard TEXT,
  confidence REAL CHECK (confidence BETWEEN 0 AND 1),
  status TEXT NOT NULL CHECK (status IN ('good', 'weak', 'missed')),
  PRIMARY KEY (attempt_id, word_index)
) STRICT, WITHOUT ROWID;

CREATE TABLE damaged_scenarios (scenario_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

INSERT INTO settings VALUES
  (1, 'simultaneous', 2.5, 1.1, 'manual', 1, 1, 'partial');

INSERT INTO sessions VALUES
  ('00000000-0000-4000-8000-000000000001', 'cafe_order', 'Commander au café', 'everyday', 'full', '2027-01-06T12:00:00.000Z', '2027-01-06', 'delayed', 1, 'auto', 'completed', '2027-01-06T12:00:00.000Z', 81.5, 60000, 2, 1),
  ('00000000-0000-4000-8000-000000000017', 'cafe_order', 'Commander au café', 'everyday', 'retry', '2027-01-07T12:00:00.000Z', '2027-01-07', 'delayed', 1, 'manual', 'completed', '2027-01-07T12:00:00.000Z', 100, 60000, 1, 1),
  ('00000000-0000-4000-8000-000000000023', 'cafe_order', 'Commander au café', 'everyday', 'full', '2027-01-08T12:00:00.000Z', '2027-01-08', 'simultaneous', 0.8, 'auto', 'abandoned', '2027-01-08T12:00:00.000Z', NULL, 60000, 1, 0),
  ('00000000-0000-4000-8000-000000000025', 'cafe_order', 'Commander au café', 'everyday', 'full', '2027-01-09T12:00:00.000Z', '2027-01-09', 'delayed', 1, 'auto', 'in_progress', NULL, 0, 60000, NULL, 0);

INSERT INTO line_attempts VALUES
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', 'line-1', 1, 'Je voudrais un café.', 1, 'delayed', 1, 3, 'je voudrais café', 75, '2027-01-06T12:00:00.000Z'),
  ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000001', 'line-1', 1, 'Je voudrais un café.', 2, 'delayed', 1, 3, 'je voudrais un café', 100, '2027-01-06T12:00:00.000Z'),
  ('00000000-0000-4000-8000-000000000012', '00000000-0000-4000-8000-000000000001', 'line-2', 2, 'L’hôtel est complet.', 1, 'delayed', 1, 3, 'l''hôtel est', 63, '2027-01-06T12:00:00.000Z'),
  ('00000000-0000-4000-8000-000000000018', '00000000-0000-4000-8000-000000000017', 'line-2', 2, 'L’hôtel est complet.', 1, 'delayed', 1, 3, 'l''hôtel est complet', 100, '2027-01-07T12:00:00.000Z'),
  ('00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000023', 'line-1', 1, 'Je voudrais un café.', 1, 'simultaneous', 0.8, 3, NULL, NULL, '2027-01-08T12:00:00.000Z'),
  ('00000000-0000-4000-8000-000000000026', '00000000-0000-4000-8000-000000000025', 'line-1', 1, 'Je voudrais un café.', 1, 'delayed', 1, 3, '', 0, '2027-01-09T12:00:00.000Z');

INSERT INTO word_scores VALUES
  ('00000000-0000-4000-8000-000000000002', 0, '00000000-0000-4000-8000-000000000003', 'je', 'je', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000002', 1, '00000000-0000-4000-8000-000000000004', 'voudrais', 'voudrais', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000002', 2, '00000000-0000-4000-8000-000000000005', 'un', NULL, NULL, 'missed'),
  ('00000000-0000-4000-8000-000000000002', 3, '00000000-0000-4000-8000-000000000006', 'café', 'café', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000007', 0, '00000000-0000-4000-8000-000000000008', 'je', 'je', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000007', 1, '00000000-0000-4000-8000-000000000009', 'voudrais', 'voudrais', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000007', 2, '00000000-0000-4000-8000-000000000010', 'un', 'un', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000007', 3, '00000000-0000-4000-8000-000000000011', 'café', 'café', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000012', 0, '00000000-0000-4000-8000-000000000013', 'l''', 'l''', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000012', 1, '00000000-0000-4000-8000-000000000014', 'hôtel', 'hôtel', 0.9, 'good'),
  ('00000000-0000-4000-8000-000000000012', 2, '00000000-0000-4000-8000-000000000015', 'est', 'est', 0.3, 'weak'),
  ('00000000-0000-4000-8000-000000000012', 3, '00000000-0000-4000-8000-000000000016', 'complet', NULL, NULL, 'missed'),
  ('00000000-0000-4000-8000-000000000018', 0, '00000000-0000-4000-8000-000000000019', 'l''', 'l''', NULL, 'good'),
  ('00000000-0000-4000-8000-000000000018', 1, '00000000-0000-4000-8000-000000000020', 'hôtel', 'hôtel', NULL, 'good'),
  ('00000000-0000-4000-8000-000000000018', 2, '00000000-0000-4000-8000-000000000021', 'est', 'est', NULL, 'good'),
  ('00000000-0000-4000-8000-000000000018', 3, '00000000-0000-4000-8000-000000000022', 'complet', 'complet', NULL, 'good'),
  ('00000000-0000-4000-8000-000000000026', 0, '00000000-0000-4000-8000-000000000027', 'je', NULL, NULL, 'missed'),
  ('00000000-0000-4000-8000-000000000026', 1, '00000000-0000-4000-8000-000000000028', 'voudrais', NULL, NULL, 'missed'),
  ('00000000-0000-4000-8000-000000000026', 2, '00000000-0000-4000-8000-000000000029', 'un', NULL, NULL, 'missed'),
  ('00000000-0000-4000-8000-000000000026', 3, '00000000-0000-4000-8000-000000000030', 'café', NULL, NULL, 'missed');

INSERT INTO damaged_scenarios VALUES
  ('car_hire');
