"""Extract n-grams in linear time, and sample more task titles for the planner."""

from alembic import op

revision = "0010"
down_revision = "0009"

# Returns the same set of values as the function of revision 0001, so the indexes remain valid and
# a downgrade can keep it.
REPLACE_NGRAM_FUNCTION = """
CREATE OR REPLACE FUNCTION extract_short_ngrams(value text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    characters text[] := string_to_array(lower(value), NULL);
    ngrams text[] := characters;
BEGIN
    FOR index IN 2..cardinality(characters) LOOP
        ngrams := array_append(ngrams, characters[index - 1] || characters[index]);
    END LOOP;
    RETURN ngrams;
END
$$
"""


def upgrade() -> None:
    op.execute(REPLACE_NGRAM_FUNCTION)
    # With the default of 100 samples, a search term in 1% of the titles often appears to be rare.
    op.execute("ALTER TABLE tasks ALTER COLUMN title SET STATISTICS 1000")


def downgrade() -> None:
    op.execute("ALTER TABLE tasks ALTER COLUMN title SET STATISTICS -1")
