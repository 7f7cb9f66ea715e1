"""Add spreadsheet uploads."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "import_presets",
        sa.Column("chain_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("columns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("encoding", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["chain_id"], ["chains.id"], name=op.f("fk_import_presets_chain_id")
        ),
        sa.PrimaryKeyConstraint("chain_id", "kind", name=op.f("pk_import_presets")),
    )
    op.create_table(
        "sales_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("replace", "add", name="importmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("store_count", sa.Integer(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("replaced_count", sa.Integer(), nullable=False),
        sa.Column("skipped_row_count", sa.Integer(), nullable=False),
        sa.Column("actual_change", sa.Numeric(precision=26, scale=4), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_sales_imports_plan_id")),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["members.id"], name=op.f("fk_sales_imports_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_imports")),
    )
    op.create_index(
        op.f("ix_sales_imports_plan_id_sequence_number"),
        "sales_imports",
        ["plan_id", "sequence_number"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_sales_entries_import_id"), "sales_entries", "sales_imports", ["import_id"], ["id"]
    )
    op.create_foreign_key(
        op.f("fk_sales_entry_revisions_import_id"),
        "sales_entry_revisions",
        "sales_imports",
        ["import_id"],
        ["id"],
    )


def downgrade() -> None:
    op.drop_constraint(
        op.f("fk_sales_entry_revisions_import_id"), "sales_entry_revisions", type_="foreignkey"
    )
    op.drop_constraint(op.f("fk_sales_entries_import_id"), "sales_entries", type_="foreignkey")
    op.drop_index(op.f("ix_sales_imports_plan_id_sequence_number"), table_name="sales_imports")
    op.drop_table("sales_imports")
    op.drop_table("import_presets")
