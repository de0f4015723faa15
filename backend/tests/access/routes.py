"""The routes of the OpenAPI file, and the cases that describe them."""

import json
import pkgutil
from importlib import import_module

from dev.write_openapi import OPENAPI_FILE
from tests.access import cases

CASE_MODULES = [
    import_module(f"{cases.__name__}.{module.name}")
    for module in pkgutil.iter_modules(cases.__path__)
]
CASES = {name: case for module in CASE_MODULES for name, case in module.CASES.items()}
PUBLIC_OPERATIONS = {
    name for module in CASE_MODULES for name in getattr(module, "PUBLIC_OPERATIONS", ())
}
OPERATIONS = [
    (operation["operationId"], method, path)
    for path, operations in json.loads(OPENAPI_FILE.read_text())["paths"].items()
    for method, operation in operations.items()
]
ROUTES = {name: (method, path) for name, method, path in OPERATIONS}
