-- These run as the tables' owner. They are the only way past row-level security to other
-- members' entries, and give out nothing but names, values and counts.
CREATE FUNCTION challenge_leaders(challenge text) RETURNS TABLE (display_name text, value float8)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT display_name, value FROM challenge_entries
  WHERE challenge_id = challenge ORDER BY value DESC, display_name LIMIT 100
$$;
--> statement-breakpoint
CREATE FUNCTION challenge_rank(challenge text) RETURNS int
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT (1
    + (SELECT coalesce(sum(members), 0) FROM challenge_tallies
       WHERE challenge_id = challenge AND whole_value > floor(mine.value))
    + (SELECT count(*) FROM challenge_entries
       WHERE challenge_id = challenge AND value > mine.value AND value < floor(mine.value) + 1))::int
  FROM challenge_entries mine
  WHERE challenge_id = challenge AND user_id = current_setting('midfoot.user_id')::uuid
$$;
--> statement-breakpoint
CREATE FUNCTION tally_challenge_entry() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Members' transactions touch the same tallies in any order, so they take turns.
  PERFORM pg_advisory_xact_lock(hashtext('midfoot.challenge_tallies'));
  UPDATE challenge_tallies SET members = members - 1
  WHERE challenge_id = OLD.challenge_id AND whole_value = floor(OLD.value);
  DELETE FROM challenge_tallies
  WHERE challenge_id = OLD.challenge_id AND whole_value = floor(OLD.value) AND members = 0;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO challenge_tallies (challenge_id, whole_value, members)
    VALUES (NEW.challenge_id, floor(NEW.value), 1)
    ON CONFLICT (challenge_id, whole_value) DO UPDATE SET members = challenge_tallies.members + 1;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Deferred, so that a turn lasts only for the commit and not for the whole of a large sync.
CREATE CONSTRAINT TRIGGER keep_tallies AFTER INSERT OR DELETE OR UPDATE OF value ON challenge_entries
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION tally_challenge_entry();
