-- SQL cannot parse a command, so a stored one is marked as incomplete and displayed verbatim.
UPDATE approvals SET approval = json_set(
  approval,
  '$.action', json(CASE approval ->> 'kind'
    WHEN 'edit' THEN '{"type":"files"}'
    WHEN 'command' THEN '{"type":"command","parsedCommand":{"commands":[],"isComplete":false}}'
    ELSE '{"type":"tool"}'
  END),
  '$.files', json((
    SELECT json_group_array(json_set(
      file.value,
      '$.operation', CASE
        WHEN approval ->> 'title' GLOB 'Delete *' THEN 'delete'
        WHEN file.value ->> 'isNew' THEN 'create'
        ELSE 'edit'
      END,
      '$.oldPath', NULL
    ) ORDER BY file.key)
    FROM json_each(approval, '$.files') AS file
  )),
  '$.grantOffers', NULL,
  '$.decidedByGrant', NULL
);
