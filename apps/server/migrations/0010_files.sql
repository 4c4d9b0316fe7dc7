-- A record holds an uploaded file in `file_key`, `mime` and `uploaded_at`, which are null until the
-- upload completes. Each upload gets a new key, so a stored file never changes.

-- A row trigger for such a table. The job runs only if the transaction commits.
create function enqueue_file_deletion() returns trigger
language plpgsql as $$
begin
  if old.file_key is distinct from new.file_key then
    perform enqueue_job('deleteFile', json_build_object('key', old.file_key));
  end if;
  return null;
end $$;
