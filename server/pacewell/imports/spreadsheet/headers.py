"""Recognises column headers in English and Spanish."""

import re
from collections.abc import Sequence

from pacewell.imports.spreadsheet.cells import remove_accents

# A role with a pattern for the normalised header. The first matching rule gives a header its
# role, and an earlier rule is the better match. The role None marks a misleading header.
HeaderRules = Sequence[tuple[str | None, str]]

_STORE = (
    "stores?|branch|site|shop|outlet|pharmacy|location|tiendas?|farmacia|sucursal|local"
    "|establecimiento|punto de venta|pdv"
)
_CODE = "code|id|no|nr|n|number|ref|codigo|cod|num|numero"
_NAME = "name|nombre"
_PRODUCT = "product|producto|item|article|articulo|medicine|medicamento|drug"
_DESCRIPTION = "description|descripcion"
_UNITS = "units?|qty|quantity|items|packs|volume|unidades|uds|cantidad|piezas|envases"
_REVENUE = "revenue|turnover|importe|ingresos?|facturacion|monto"
_COST = "cost|coste|costo"
_MONEY_VALUE = "(sales|net|gross|retail) value|valor (de )?ventas?"
_ANY_VALUE = "value|sales|sold|amount|total|valor|ventas?|vendidos?"
_NOT_SALES = (
    "price|precio|pvp|stock|existencias|target|objetivo|discount|descuento|margin|margen"
    "|returns|returned|devoluciones|devueltas|unit cost|unitario|^vat|^iva|^tax"
    "|^unit$|business unit|measure|per pack|on hand|ordered|purchased|received|compras|compradas"
    "|[wmy]td|to date|cumulative|acumulad[oa]s?|ly|py|last year|previous|prior|anterior"
    "|forecast|budget|presupuesto|variance|growth|000s?|thousands|miles"
    "|percent|share|average|avg|promedio"
)


def _build_sales_rules(value_words: str, other_metric_words: str) -> list[tuple[str | None, str]]:
    return [
        (None, _NOT_SALES),
        ("date", "^(date|fecha|day|dia)$"),
        ("date", "date|fecha|datetime|timestamp|week (ending|starting|beginning|commencing)"),
        (None, other_metric_words),
        ("value", f"^({value_words})$"),
        ("value", value_words),
        ("product", f"^({_PRODUCT})( ({_NAME}|{_DESCRIPTION}))?$"),
        ("product", f"^({_DESCRIPTION})$|^({_NAME}|{_DESCRIPTION}) .*({_PRODUCT})"),
        ("product", f"{_PRODUCT}|sku|ean"),
        ("store", f"({_STORE}).* ({_CODE})|({_CODE}) .*({_STORE})|external code"),
        ("store", _STORE),
        ("store", f"^({_CODE})$"),
        ("value", _ANY_VALUE),
    ]


UNITS_RULES: HeaderRules = _build_sales_rules(_UNITS, f"{_REVENUE}|{_COST}|{_MONEY_VALUE}")
REVENUE_RULES: HeaderRules = [*_build_sales_rules(_REVENUE, _UNITS), ("value", _COST)]
STORE_RULES: HeaderRules = [
    (None, "post|postal|zip|phone|telefono|mail|email|correo|manager|contact|contacto|chain"),
    # Anchored, so that a row such as "Store No 5, Camden Town, High Street" is not a header.
    ("city", "city|^town|ciudad|localidad|poblacion|municipio"),
    ("address", "address|^street|direccion|domicilio|^calle( y numero)?$"),
    ("code", f"({_STORE}).* ({_CODE})$|({_CODE}) .*({_STORE})|external code|^(code|codigo)$"),
    ("code", "^(id|ref|cod)$"),
    ("name", f"({_STORE}).* ({_NAME})|({_NAME}) .*({_STORE})|^({_NAME})$"),
    ("name", f"^({_STORE})$"),
]


def match_headers(headers: Sequence[str], rules: HeaderRules) -> dict[str, dict[str, int]]:
    """Return each role's matching headers with their ranks, best (lowest) first."""
    matches: dict[str, dict[str, int]] = {}
    unmatched = {header: _normalise_header(header) for header in headers}
    for rank, (role, pattern) in enumerate(rules):
        for header, words in list(unmatched.items()):
            if re.search(rf"\b(?:{pattern})\b", words):
                del unmatched[header]
                if role:
                    matches.setdefault(role, {})[header] = rank
    return matches


def _normalise_header(header: str) -> str:
    """Turn `storeCode`, `STORE_CODE` or `Store code:` into `store code`."""
    spaced = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", remove_accents(header).replace("%", " percent "))
    return " ".join(re.findall(r"[a-z0-9]+", spaced.lower()))
