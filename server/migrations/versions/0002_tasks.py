"""Add tasks and their status events."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("chain_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "display",
                "promo",
                "training",
                "stock_check",
                name="tasktype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("assignee_uid", sa.Uuid(), nullable=False),
        sa.Column("assigned_by", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("proof_required", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "in_progress",
                "submitted",
                "approved",
                "rejected",
                "cancelled",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_done",
            sa.Boolean(),
            sa.Computed("status IN ('approved', 'cancelled')", persisted=True),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("last_submitted_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assigned_by"], ["members.id"], name=op.f("fk_tasks_assigned_by")),
        sa.ForeignKeyConstraint(
            ["assignee_uid"], ["members.id"], name=op.f("fk_tasks_assignee_uid")
        ),
        sa.ForeignKeyConstraint(["chain_id"], ["chains.id"], name=op.f("fk_tasks_chain_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_tasks_org_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_tasks_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_assignee_uid_is_done_due_date_id"),
        "tasks",
        ["assignee_uid", "is_done", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_chain_id_is_done_due_date_id"),
        "tasks",
        ["chain_id", "is_done", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_org_id_is_done_due_date_id"),
        "tasks",
        ["org_id", "is_done", "due_date", "id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(
        "ix_tasks_rates",
        "tasks",
        ["org_id", "due_date", "status", "last_submitted_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_store_id_is_done_due_date_id"),
        "tasks",
        ["store_id", "is_done", "due_date", "id"],
        unique=False,
    )
    op.create_table(
        "task_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("actor_uid", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "in_progress",
                "submitted",
                "approved",
                "rejected",
                "cancelled",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("attachment_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_uid"], ["members.id"], name=op.f("fk_task_events_actor_uid")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_task_events_task_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_events")),
    )
    op.create_index(op.f("ix_task_events_task_id"), "task_events", ["task_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_task_events_task_id"), table_name="task_events")
    op.drop_table("task_events")
    op.drop_index(op.f("ix_tasks_store_id_is_done_due_date_id"), table_name="tasks")
    op.drop_index(
        op.f("ix_tasks_org_id_is_done_due_date_id"),
        table_name="tasks",
        postgresql_include=["status"],
    )
    op.drop_index("ix_tasks_rates", table_name="tasks")
    op.drop_index(op.f("ix_tasks_chain_id_is_done_due_date_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_assignee_uid_is_done_due_date_id"), table_name="tasks")
    op.drop_table("tasks")
