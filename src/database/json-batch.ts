/**
 * The table expression `batch`, with one `value` for each element of the JSON array `$rows`. Converting an element to
 * JSONB once halves the time that `->>` takes to read its fields.
 */
export const WITH_BATCH = 'WITH batch (value) AS MATERIALIZED (SELECT jsonb(value) FROM json_each($rows))';
