from tests.access.case import RouteCase, define_case
from tests.documents.factories import build_upload_request, upload_document


def define_document_case(role, **request):
    async def create_case(scenario):
        document = await upload_document(scenario.patient)
        return RouteCase(getattr(scenario, role), {"documentId": document["id"]}, request)

    return create_case


async def create_upload_case(scenario):
    request = build_upload_request(patientId=str(scenario.patient.id))
    return RouteCase(scenario.coordinator, request=request)


CASES = {
    "upload_document": create_upload_case,
    "list_documents": define_case("doctor"),
    "download_document": define_document_case("doctor"),
    "open_document": define_document_case("doctor"),
    "get_document_thumbnail": define_document_case("coordinator"),
    "render_document_page": define_document_case("doctor", json={}),
    "edit_document": define_document_case("patient", json={"title": "Scan", "category": "scan"}),
    "delete_document": define_document_case("patient"),
}
