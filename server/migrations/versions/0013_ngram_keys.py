"""Key the n-gram indexes by integers, which are compared without a collation."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

INDEXED_COLUMNS = (("users", "name"), ("users", "email"), ("projects", "name"), ("tasks", "title"))

# Returns the code point of each character, and then of each adjacent pair, at 21 bits a character.
CREATE_NGRAM_FUNCTION = """
CREATE FUNCTION extract_ngram_keys(value text) RETURNS bigint[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    keys bigint[] := '{}';
    current_character text;
BEGIN
    FOREACH current_character IN ARRAY string_to_array(lower(value), NULL) LOOP
        keys := array_append(keys, ascii(current_character));
    END LOOP;
    FOR index IN 2..cardinality(keys) LOOP
        keys := array_append(keys, (keys[index - 1] << 21) | keys[index]);
    END LOOP;
    RETURN keys;
END
$$
"""

# Returns only the pairs, if there are any: they imply their characters, and match fewer rows.
CREATE_SEARCH_FUNCTION = """
CREATE FUNCTION extract_search_keys(value text) RETURNS bigint[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    keys bigint[] := extract_ngram_keys(value);
    character_count int := char_length(lower(value));
BEGIN
    RETURN CASE WHEN character_count > 1 THEN keys[character_count + 1:] ELSE keys END;
END
$$
"""

CREATE_TEXT_NGRAM_FUNCTION = """
CREATE FUNCTION extract_short_ngrams(value text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
    SELECT array_agg(substr(lower_value, start_index, ngram_length))
    FROM lower(value) AS lower_value,
        generate_series(1, char_length(lower_value)) AS start_index,
        generate_series(1, 2) AS ngram_length
$$
"""


def upgrade() -> None:
    op.execute(CREATE_NGRAM_FUNCTION)
    op.execute(CREATE_SEARCH_FUNCTION)
    replace_ngram_indexes("extract_ngram_keys")
    op.execute("DROP FUNCTION extract_short_ngrams")


def downgrade() -> None:
    op.execute(CREATE_TEXT_NGRAM_FUNCTION)
    replace_ngram_indexes("extract_short_ngrams")
    op.execute("DROP FUNCTION extract_search_keys, extract_ngram_keys")


def replace_ngram_indexes(function_name: str) -> None:
    for table_name, column_name in INDEXED_COLUMNS:
        index_name = f"ix_{table_name}_{column_name}_short_ngrams"
        expression = sa.text(f"{function_name}({column_name})")
        op.drop_index(index_name)
        op.create_index(index_name, table_name, [expression], postgresql_using="gin")
    # The planner's n-gram frequencies are dropped with each index.
    op.execute("ANALYZE users, projects, tasks")
