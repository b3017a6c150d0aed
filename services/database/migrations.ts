const INITIAL_SCHEMA = `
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
`;

/** Append only: a released migration has already run on learners' phones. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
