CREATE TABLE assistant_messages (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    location_id uuid NOT NULL REFERENCES locations,
    employee_id uuid NOT NULL REFERENCES employees,
    role text NOT NULL CHECK (role IN ('user', 'assistant')),
    -- The user's message that an assistant's message answers.
    question_id uuid UNIQUE REFERENCES assistant_messages,
    -- An answer is pending while a job reads the attachments of its question.
    is_pending boolean NOT NULL DEFAULT false,
    text text NOT NULL DEFAULT '',
    attachment_ids uuid[] NOT NULL DEFAULT '{}',
    action jsonb,
    details jsonb NOT NULL DEFAULT '{}',
    -- planner.Plan, which the next message can continue.
    plan jsonb NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX assistant_messages_history ON assistant_messages (employee_id, location_id, created_at, id);
CREATE INDEX assistant_messages_pending ON assistant_messages (id) WHERE is_pending;
