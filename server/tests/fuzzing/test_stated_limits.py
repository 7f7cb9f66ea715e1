"""Every string and list that a client can send has a limit in openapi.json."""

from dev.app import create_dev_app

DOCUMENT = create_dev_app().openapi()
# Any of these bounds a value. A file, with `contentMediaType`, is bounded by the body limit.
LIMIT_KEYWORDS = {"maxLength", "maxItems", "enum", "const", "contentMediaType"}
FIXED_LENGTH_FORMATS = {"uuid", "date", "date-time"}


def find_unlimited_fields(schema, name):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    is_limited = LIMIT_KEYWORDS & schema.keys() or schema.get("format") in FIXED_LENGTH_FORMATS
    if schema.get("type") in ("string", "array") and not is_limited:
        yield name
    for variant in schema.get("anyOf", []):
        yield from find_unlimited_fields(variant, name)
    if "items" in schema:
        yield from find_unlimited_fields(schema["items"], f"{name}[]")
    for field_name, field_schema in schema.get("properties", {}).items():
        yield from find_unlimited_fields(field_schema, f"{name}.{field_name}")


def test_every_request_field_has_a_limit():
    unlimited_fields = []
    for operations in DOCUMENT["paths"].values():
        for operation in operations.values():
            bodies = operation.get("requestBody", {}).get("content", {}).values()
            for part in [*operation.get("parameters", []), *bodies]:
                name = f"{operation['operationId']}:{part.get('name', 'body')}"
                unlimited_fields += find_unlimited_fields(part["schema"], name)

    assert unlimited_fields == []
