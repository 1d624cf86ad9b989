-- selected_mode_id is the mode that follows planning, so it is never the planning mode.
UPDATE session_controls SET selected_mode_id = NULL WHERE selected_mode_id = 'plan';
