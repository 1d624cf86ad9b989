-- A project's oldest session keeps a shared label. The others continue its highest number.
UPDATE sessions SET label = sessions.label || ' ' || duplicates.number
FROM (
  SELECT id, ordinal - 1 + (
    SELECT max(1, coalesce(max(CAST(substr(sibling.label, length(ranked.label) + 2) AS INTEGER)), 1))
    FROM sessions AS sibling
    WHERE sibling.project_id = ranked.project_id
      AND lower(substr(sibling.label, 1, length(ranked.label) + 1)) = lower(ranked.label) || ' '
  ) AS number
  FROM (
    SELECT id, project_id, label,
      row_number() OVER (PARTITION BY project_id, lower(label) ORDER BY rowid) AS ordinal
    FROM sessions
  ) AS ranked
  WHERE ordinal > 1
) AS duplicates
WHERE sessions.id = duplicates.id;
