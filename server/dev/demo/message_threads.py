"""The demo supplier's conversations. Members are named by the part of their e-mail before `@`."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Line:
    sender: str
    day_offset: int
    time: str
    text: str
    file_name: str | None = None


@dataclass(frozen=True)
class Thread:
    """A thread is read by its members, apart from the replies to their own last line."""

    lines: list[Line]
    # A task's title and store name. Without them, the thread is direct between its two senders.
    task: tuple[str, str] | None = None


THREADS = [
    Thread(
        [
            Line("manager", -6, "10:05", "Morning Priya. Could you send last week’s figures?"),
            Line("coordinator", -6, "10:32", "Here they are. Hull is still missing.", "week.csv"),
            Line("manager", -6, "10:40", "Thanks, I’ll upload them now."),
            Line("manager", -1, "14:12", "Vitamin D is behind pace. Is anything out of stock?"),
            Line("coordinator", -1, "15:03", "Market Square ran out on Monday."),
            Line("coordinator", -1, "15:04", "A delivery is due tomorrow, so it should pick up."),
        ]
    ),
    Thread(
        [
            Line("rep", -3, "16:20", "Kirkgate gave us the whole bay by the counter.", "bay.png"),
            Line("manager", -3, "16:45", "That looks great. Can we ask Northgate for the same?"),
        ]
    ),
    Thread(
        [
            Line("employee", -4, "09:15", "We’re out of shelf strips at Harbour Road."),
            Line("rep", -4, "09:48", "I’ll bring two packs on my next visit."),
        ]
    ),
    Thread(
        [
            Line("aoife.byrne", -12, "11:00", "Could the leaflets go to each store directly?"),
            Line("manager", -12, "11:26", "Of course. They leave the printer on Friday."),
        ]
    ),
    Thread(
        [
            Line("employee", -2, "09:10", "The left window is narrow. Is the right one all right?"),
            Line("manager", -2, "09:25", "Yes, as long as the poster is at eye level."),
            Line("employee", -1, "17:35", "Understood. I’ll move it before we open tomorrow."),
        ],
        task=("Vitamin D window display", "Store 12"),
    ),
    Thread(
        [Line("omar.haddad", -1, "09:14", "All five attended. Could we have more dosing cards?")],
        task=("Allergy range training", "Store 4"),
    ),
]
