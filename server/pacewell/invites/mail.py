"""The text of an invite's e-mail."""

from pacewell.invites.schemas import InviteOut
from pacewell.mail import Mail
from pacewell.members.models import Role
from pacewell.schemas import Language

SUBJECTS = {
    "en": "Join {organisation} on Pacewell",
    "es": "Únete a {organisation} en Pacewell",
}
BODIES = {
    "en": "{sender} has invited you to join {organisation} on Pacewell.\n\n"
    "Your role: {access}\n\n"
    "To accept, open the Pacewell app and sign in with {email}.\n"
    "If you weren't expecting this invite, ignore this e-mail.\n",
    "es": "{sender} te ha invitado a unirte a {organisation} en Pacewell.\n\n"
    "Tu rol: {access}\n\n"
    "Para aceptar, abre la aplicación Pacewell e inicia sesión con {email}.\n"
    "Si no esperabas esta invitación, ignora este correo.\n",
}
MEMBER_BODIES = {
    "en": "You were invited to {organisation} on Pacewell, but {email} is already a member.\n\n"
    "If your role or chain has changed, ask a manager to change your access.\n"
    "Otherwise, ignore this e-mail.\n",
    "es": "Te han invitado a {organisation} en Pacewell, pero {email} ya es miembro.\n\n"
    "Si has cambiado de rol o de cadena, pide a un responsable que cambie tu acceso.\n"
    "Si no, ignora este correo.\n",
}
ROLE_NAMES = {
    Role.MANAGER: {"en": "Manager", "es": "Responsable"},
    Role.REP: {"en": "Field representative", "es": "Delegado"},
    Role.CHAIN_COORDINATOR: {"en": "Chain coordinator", "es": "Coordinador de cadena"},
    Role.STORE_EMPLOYEE: {"en": "Store employee", "es": "Empleado de farmacia"},
}


def build_invite_mail(
    recipient: str, invite: InviteOut, language: Language, *, is_member: bool
) -> Mail:
    """If `is_member`, the recipient belongs to a competing chain: omit the sender and scope."""
    store_names = ", ".join(store.name for store in invite.stores)
    access_parts = [ROLE_NAMES[invite.role][language], invite.chain_name, store_names]
    values = {
        "sender": invite.created_by_name,
        "organisation": invite.organisation_name,
        "access": " · ".join(part for part in access_parts if part),
        "email": recipient,
    }
    body = (MEMBER_BODIES if is_member else BODIES)[language]
    return Mail(recipient, SUBJECTS[language].format(**values), body.format(**values))
