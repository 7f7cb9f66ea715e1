"""Add plans, sales entries and their totals."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("chain_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum("units", "revenue", name="metric", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target", sa.Numeric(precision=26, scale=4), nullable=False),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("close_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "active", "closed", name="planstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("actual", sa.Numeric(precision=26, scale=4), nullable=False),
        sa.Column("has_entries", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_plans_period_ordered")),
        sa.CheckConstraint("target > 0", name=op.f("ck_plans_target_positive")),
        sa.ForeignKeyConstraint(["chain_id"], ["chains.id"], name=op.f("fk_plans_chain_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_plans_org_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_plans_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_chain_id"), "plans", ["chain_id"], unique=False)
    op.create_index(op.f("ix_plans_org_id"), "plans", ["org_id"], unique=False)
    op.create_table(
        "plan_daily_totals",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("value_sum", sa.Numeric(precision=26, scale=4), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_plan_daily_totals_plan_id")
        ),
        sa.PrimaryKeyConstraint("plan_id", "date", name=op.f("pk_plan_daily_totals")),
    )
    op.create_table(
        "plan_store_totals",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("value_sum", sa.Numeric(precision=26, scale=4), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("last_entry_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_plan_store_totals_plan_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_plan_store_totals_store_id")
        ),
        sa.PrimaryKeyConstraint("plan_id", "store_id", name=op.f("pk_plan_store_totals")),
    )
    op.create_table(
        "sales_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("value", sa.Numeric(precision=26, scale=4), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("is_voided", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("value >= 0", name=op.f("ck_sales_entries_value_not_negative")),
        sa.ForeignKeyConstraint(
            ["entered_by"], ["members.id"], name=op.f("fk_sales_entries_entered_by")
        ),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_sales_entries_plan_id")),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_sales_entries_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_entries")),
    )
    op.create_index(
        op.f("ix_sales_entries_import_id"),
        "sales_entries",
        ["import_id"],
        unique=False,
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sales_entries_plan_id_date_created_at_id"),
        "sales_entries",
        ["plan_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_entries_store_id_date_plan_id"),
        "sales_entries",
        ["store_id", "date", "plan_id"],
        unique=False,
    )
    op.create_table(
        "sales_entry_revisions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "corrected",
                "voided",
                "replaced",
                "restored",
                name="revisionaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("previous_value", sa.Numeric(precision=26, scale=4), nullable=False),
        sa.Column("changed_by", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["changed_by"], ["members.id"], name=op.f("fk_sales_entry_revisions_changed_by")
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["sales_entries.id"], name=op.f("fk_sales_entry_revisions_entry_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_entry_revisions")),
    )
    op.create_index(
        op.f("ix_sales_entry_revisions_entry_id"),
        "sales_entry_revisions",
        ["entry_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_entry_revisions_import_id"),
        "sales_entry_revisions",
        ["import_id"],
        unique=False,
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_sales_entry_revisions_import_id"),
        table_name="sales_entry_revisions",
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_sales_entry_revisions_entry_id"), table_name="sales_entry_revisions")
    op.drop_table("sales_entry_revisions")
    op.drop_index(op.f("ix_sales_entries_store_id_date_plan_id"), table_name="sales_entries")
    op.drop_index(op.f("ix_sales_entries_plan_id_date_created_at_id"), table_name="sales_entries")
    op.drop_index(
        op.f("ix_sales_entries_import_id"),
        table_name="sales_entries",
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.drop_table("sales_entries")
    op.drop_table("plan_store_totals")
    op.drop_table("plan_daily_totals")
    op.drop_index(op.f("ix_plans_org_id"), table_name="plans")
    op.drop_index(op.f("ix_plans_chain_id"), table_name="plans")
    op.drop_table("plans")
